import { clampNumber } from '../numbers';

/** The number of bars from the centre of the meter to one edge. */
export const METER_BAR_COUNT = 8;

const RANGE_DB = 45;
const FULL_SCALE_DB_AT_ZERO_SENSITIVITY = 10;
const GAIN_DB_PER_SENSITIVITY_STEP = 0.4;

/** The time that a level takes to move outwards by one bar. */
const SHIFT_INTERVAL_MS = 60;
/** The fraction of a level that reaches the next bar, which tapers the wave towards the edges. */
const SHIFT_GAIN = 0.88;
// In full scales per millisecond. The slow fall keeps fast rhythms from flashing the meter.
const LEVEL_FALL_RATE = 0.0009;
const PEAK_FALL_RATE = 0.0005;
const PEAK_HOLD_MS = 800;

export const SILENT_METER = {
  sinceShiftMs: 0,
  bars: Array.from({ length: METER_BAR_COUNT }, () => ({ level: 0, peak: 0, peakAgeMs: 0 }))
};

/** Converts `levelDb` in dBFS to a fraction of the meter's height. */
export function computeMeterLevel(levelDb, sensitivity) {
  const fullScaleDb =
    FULL_SCALE_DB_AT_ZERO_SENSITIVITY - sensitivity * GAIN_DB_PER_SENSITIVITY_STEP;
  return clampNumber(1 + (levelDb - fullScaleDb) / RANGE_DB, 0, 1);
}

function advanceBar(bar, level, deltaMs) {
  'worklet';
  const peakAgeMs = bar.peakAgeMs + deltaMs;
  const peak = peakAgeMs > PEAK_HOLD_MS ? bar.peak - PEAK_FALL_RATE * deltaMs : bar.peak;
  return level >= peak ? { level, peak: level, peakAgeMs: 0 } : { level, peak, peakAgeMs };
}

/** The first bar follows `soundLevel` (0–1), and each other bar repeats its inner neighbour. */
export function advanceMeter({ bars, sinceShiftMs }, soundLevel, deltaMs) {
  'worklet';
  const centerLevel = Math.max(soundLevel, bars[0].level - LEVEL_FALL_RATE * deltaMs);
  const shiftCount = Math.floor((sinceShiftMs + deltaMs) / SHIFT_INTERVAL_MS);
  return {
    sinceShiftMs: (sinceShiftMs + deltaMs) % SHIFT_INTERVAL_MS,
    bars: bars.map((bar, index) => {
      const offset = Math.min(index, shiftCount);
      const shiftedLevel = bars[index - offset].level * SHIFT_GAIN ** offset;
      return advanceBar(bar, index === 0 ? centerLevel : shiftedLevel, deltaMs);
    })
  };
}
