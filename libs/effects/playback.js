import { advanceMeter, SILENT_METER } from './levelMeter';

/** Longer than the flash interval at the lowest frequency, so that the first beat flashes. */
const INITIAL_SINCE_FLASH_MS = 10000;
/** Polling shifts a beat by up to one interval, so a beat this early is delayed, not dropped. */
const MAX_FLASH_DELAY_MS = 50;

export const INITIAL_PLAYBACK = {
  elapsedMs: 0,
  phase: 0,
  sinceBeatMs: INITIAL_SINCE_FLASH_MS,
  sinceFlashMs: INITIAL_SINCE_FLASH_MS,
  meter: SILENT_METER
};

/**
 * Returns `playback` after `deltaMs`. `phase` accumulates cycles, so a new `frequencyHz` changes
 * its rate and never its value. A beat flashes only if a whole cycle has passed since the last.
 */
export function advancePlayback(playback, { deltaMs, frequencyHz, soundLevel, hasBeat }) {
  'worklet';
  const cycleMs = 1000 / frequencyHz;
  const sinceFlashMs = playback.sinceFlashMs + deltaMs;
  const sinceBeatMs = hasBeat ? 0 : playback.sinceBeatMs + deltaMs;
  const isBeatPending = sinceBeatMs < sinceFlashMs && sinceBeatMs <= MAX_FLASH_DELAY_MS;
  return {
    elapsedMs: playback.elapsedMs + deltaMs,
    phase: playback.phase + deltaMs / cycleMs,
    sinceBeatMs,
    sinceFlashMs: isBeatPending && sinceFlashMs >= cycleMs ? 0 : sinceFlashMs,
    meter: advanceMeter(playback.meter, soundLevel, deltaMs)
  };
}
