import { createShakeDetector } from '../../../libs/shake/shakeDetector';

const STRONG_SAMPLE = { x: 3, y: 0, z: 0 };

test('ignores exactly 2.5 g', () => {
  expect(createShakeDetector()({ x: 0, y: 2.5, z: 0 }, 0)).toBe(false);
});

test('uses the magnitude over all three axes', () => {
  expect(createShakeDetector()({ x: -1.5, y: 1.5, z: -1.5 }, 0)).toBe(true);
});

test('reports at most one shake per second', () => {
  const detectShake = createShakeDetector();

  const results = [0, 20, 999, 1000].map((timeMs) => detectShake(STRONG_SAMPLE, timeMs));

  expect(results).toEqual([true, false, false, true]);
});
