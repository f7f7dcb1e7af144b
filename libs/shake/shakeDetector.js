const SHAKE_THRESHOLD_G = 2.5;
const SHAKE_COOLDOWN_MS = 1000;

/** Returns a function that tells whether an accelerometer sample, in g, starts a new shake. */
export function createShakeDetector() {
  let lastShakeMs = -Infinity;
  return function detectShake({ x, y, z }, timeMs) {
    const isShake =
      Math.hypot(x, y, z) > SHAKE_THRESHOLD_G && timeMs - lastShakeMs >= SHAKE_COOLDOWN_MS;
    if (isShake) lastShakeMs = timeMs;
    return isShake;
  };
}
