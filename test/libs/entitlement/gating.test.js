import { canUseFeature } from '../../../libs/entitlement/gating';

describe.each(['mp4', 'highResolution', 'noWatermark', 'proTemplates', 'dotEditor'])(
  '%s',
  (feature) => {
    test('is locked on the free tier', () => {
      expect(canUseFeature(feature, { isPro: false, signCount: 0 })).toBe(false);
    });

    test('is unlocked by Pro', () => {
      expect(canUseFeature(feature, { isPro: true, signCount: 0 })).toBe(true);
    });
  }
);

test.each([
  { isPro: false, signCount: 2, expected: true },
  { isPro: false, signCount: 3, expected: false },
  { isPro: false, signCount: 10, expected: false },
  { isPro: true, signCount: 1000, expected: true }
])('one more sign with isPro $isPro and $signCount signs is $expected', ({ expected, ...user }) => {
  expect(canUseFeature('unlimitedSigns', user)).toBe(expected);
});
