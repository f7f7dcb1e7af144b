import { MAX_SENSITIVITY } from '../../constants/effects';
import { convertDbToEnergy } from './decibels';

const MIN_BEAT_GAP_MS = 150;
/** Short enough for the average to follow a swelling crowd and to fall between two beats. */
const AVERAGE_TIME_CONSTANT_MS = 250;
const NOISE_FLOOR_DB = -55;
/** At sensitivity 100 the threshold is the average itself, which a steady tone's ripple crosses. */
const MIN_RISE_DB = 2;
/** An attack can straddle a poll, so the rise is measured over this many earlier samples. */
const RISE_SAMPLE_COUNT = 2;
/** The level climbs from silence while the recorder starts, which is not a beat. */
const WARM_UP_MS = 300;

/** Returns `detectBeat({ levelDb, timeMs }, sensitivity)`, to be called with each level sample. */
export function createBeatDetector() {
  let startTimeMs = null;
  let previousTimeMs = null;
  let recentLevelsDb = [];
  let averageEnergy = 0;
  let lastBeatTimeMs = -Infinity;

  return function detectBeat({ levelDb, timeMs }, sensitivity) {
    startTimeMs ??= timeMs;
    const energy = convertDbToEnergy(levelDb);
    const isWarmingUp = timeMs - startTimeMs < WARM_UP_MS;
    const isBeat =
      !isWarmingUp &&
      levelDb > NOISE_FLOOR_DB &&
      energy > averageEnergy * (2 - sensitivity / MAX_SENSITIVITY) &&
      levelDb - Math.min(...recentLevelsDb) >= MIN_RISE_DB &&
      timeMs - lastBeatTimeMs >= MIN_BEAT_GAP_MS;

    const decay = isWarmingUp ? 0 : Math.exp((previousTimeMs - timeMs) / AVERAGE_TIME_CONSTANT_MS);
    averageEnergy = decay * averageEnergy + (1 - decay) * energy;
    recentLevelsDb = [...recentLevelsDb, levelDb].slice(-RISE_SAMPLE_COUNT);
    previousTimeMs = timeMs;
    if (isBeat) lastBeatTimeMs = timeMs;
    return isBeat;
  };
}
