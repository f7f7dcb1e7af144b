import { getContrastingColor, getNextPaletteColor, parseColor } from '../../../libs/color/colors';

describe('getNextPaletteColor', () => {
  test('follows red with orange', () => {
    expect(getNextPaletteColor('#FF3B30')).toBe('#FF9500');
  });

  test('wraps from white to red', () => {
    expect(getNextPaletteColor('#FFFFFF')).toBe('#FF3B30');
  });

  test('starts at red for a colour outside the palette', () => {
    expect(getNextPaletteColor('#123456')).toBe('#FF3B30');
  });
});

describe('parseColor', () => {
  test.each(['#ff6600', 'FF6600', ' #F60\n', '＃ＦＦ６６００', 'rgb(255, 102, 0)'])(
    'reads %j as #FF6600',
    (text) => {
      expect(parseColor(text)).toBe('#FF6600');
    }
  );

  test.each(['', '#FF660', '#GG6600'])('rejects %j', (text) => {
    expect(parseColor(text)).toBeNull();
  });
});

test('getContrastingColor returns black on yellow', () => {
  expect(getContrastingColor('#FFE03B')).toBe('#000000');
});
