import { MAX_BRIGHTNESS } from './textBlock';

/** Every blink mode repeats exactly after this time. */
export const BLINK_PERIOD_MS = 2000;

const STEP_COUNT = 120;
// A blinking dot never goes out, so the text stays readable at every instant.
const MIN_BRIGHTNESS = 88;
const SEQUENTIAL_WAVELENGTH_COLUMNS = 24;

/** One cosine cycle that starts at full brightness. */
const WAVEFORM = Uint8Array.from({ length: STEP_COUNT }, (_, step) => {
  const level = (1 + Math.cos((2 * Math.PI * step) / STEP_COUNT)) / 2;
  return Math.round(MIN_BRIGHTNESS + (MAX_BRIGHTNESS - MIN_BRIGHTNESS) * level);
});

/** A multiply-xorshift hash: consecutive values give unrelated unsigned results. */
function hashInteger(value) {
  const product = Math.imul(value + 1, 0x9e3779b1);
  return Math.imul(product ^ (product >>> 15), 0x85ebca6b) >>> 8;
}

// `cycleCount` is the number of waveform cycles per period; `getPhase` is a dot's offset in steps.
const BLINK_DEFINITIONS = {
  breathing: { cycleCount: 1, getPhase: () => 0 },
  sequential: {
    cycleCount: 2,
    getPhase: (dotIndex, columnCount) => {
      const waveColumn = (dotIndex % columnCount) % SEQUENTIAL_WAVELENGTH_COLUMNS;
      return STEP_COUNT - (waveColumn * STEP_COUNT) / SEQUENTIAL_WAVELENGTH_COLUMNS;
    }
  },
  random: { cycleCount: 3, getPhase: (dotIndex) => hashInteger(dotIndex) % STEP_COUNT }
};

/** Precomputes the blink `mode` for a panel. Returns null for 'none'. */
export function createBlink(mode, { columnCount, rowCount }) {
  if (mode === 'none') return null;
  const { cycleCount, getPhase } = BLINK_DEFINITIONS[mode];
  const phases = new Uint8Array(columnCount * rowCount).map((_, index) =>
    getPhase(index, columnCount)
  );
  return { cycleCount, phases };
}

/** Replaces the brightness of each lit dot of `frame` with its value at `elapsedMs`. */
export function applyBlink(frame, { cycleCount, phases }, elapsedMs) {
  'worklet';
  const step = Math.round((elapsedMs * cycleCount * STEP_COUNT) / BLINK_PERIOD_MS);
  const dotCount = frame.length;
  for (let index = 0; index < dotCount; index++) {
    if (frame[index] !== 0) frame[index] = WAVEFORM[(step + phases[index]) % STEP_COUNT];
  }
}
