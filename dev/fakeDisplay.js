export function createFakeDisplay() {
  const wakeLockTags = new Set();
  let isBrightnessMaximized = false;
  return {
    acquireWakeLock: (tag) => wakeLockTags.add(tag),
    releaseWakeLock: (tag) => wakeLockTags.delete(tag),
    maximizeBrightness() {
      isBrightnessMaximized = true;
    },
    restoreBrightness() {
      isBrightnessMaximized = false;
    },
    getState: () => ({ hasWakeLock: wakeLockTags.size > 0, isBrightnessMaximized })
  };
}
