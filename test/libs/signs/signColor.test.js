import { applyNextPaletteColor } from '../../../libs/signs/signColor';
import { createSign } from '../../support/signs';

test.each([
  ['a palette colour', { color: '#FF3B30' }, '#FF9500'],
  ['the last palette colour', { color: '#FFFFFF' }, '#FF3B30'],
  ['a custom colour', { color: '#123456' }, '#FF3B30'],
  ['a gradient', { colorMode: 'gradient', gradient: 'ocean' }, '#FF3B30']
])('%s is followed by a solid palette colour', (_description, style, expectedColor) => {
  expect(applyNextPaletteColor(createSign(style))).toMatchObject({
    colorMode: 'solid',
    color: expectedColor
  });
});
