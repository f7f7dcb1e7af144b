import { DEFAULT_EXPORT_OPTIONS } from '../../../constants/export';
import { resolveExportOptions } from '../../../libs/export/options';
import { createSign } from '../../support/signs';

function resolveOptions({ sign, isPro = true, ...selection }) {
  const context = { sign: createSign(sign), patterns: [], isPro };
  return resolveExportOptions({ ...DEFAULT_EXPORT_OPTIONS, ...selection }, context).options;
}

describe('the default duration', () => {
  test.each([
    ['shows the whole message once', { speed: 2 }, 7],
    ['is at least 3 s', { speed: 10 }, 3],
    ['is 3 s for a still sign', { holdStill: true, speed: 1 }, 3],
    ['is a whole number of blink periods', { speed: 2, blink: 'breathing' }, 8],
    ['is at most 30 s', { lines: ['A'.repeat(500)] }, 30]
  ])('%s', (_name, sign, expectedDurationS) => {
    expect(resolveOptions({ sign }).durationS).toBe(expectedDurationS);
  });

  test('gives way to a chosen duration', () => {
    expect(resolveOptions({ sign: { speed: 1 }, durationS: 2 }).durationS).toBe(2);
  });
});

test('without Pro, an export is a 480 GIF with the watermark whatever was selected', () => {
  const options = resolveOptions({ isPro: false, format: 'mp4', width: 1080, watermark: false });

  expect(options).toMatchObject({ format: 'gif', width: 480, watermark: true });
});

test('with Pro, an export has no watermark', () => {
  expect(resolveOptions({}).watermark).toBe(false);
});

test('an MP4 is never transparent', () => {
  expect(resolveOptions({ format: 'mp4', transparent: true }).transparent).toBe(false);
});

test.each([
  ['#101840', '#000000'],
  ['#FFE03B', '#FFFFFF']
])('a transparent GIF of a sign on %s is shaded against %s', (bgColor, expectedColor) => {
  expect(resolveOptions({ sign: { bgColor }, transparent: true }).sign.bgColor).toBe(expectedColor);
});
