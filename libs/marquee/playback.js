import { BLINK_PERIOD_MS } from './blink';
import { computeFrame } from './frame';

const MAX_BLEND_MS = 1000 / 60;

/** `stepWeight` (0–1) is the share of the current scroll step in a blend with the previous one. */
export const INITIAL_PLAYBACK = { scrollOffset: 0, elapsedMs: 0, stepWeight: 1 };

export function isAnimated(layout) {
  return layout.direction !== 'none' || layout.blink !== null;
}

/**
 * Returns `playback` one display frame of `deltaMs` later. A step that falls inside the frame is
 * weighted by the part of the frame that follows it, so a `scrollRate` that does not divide the
 * refresh rate does not judder.
 */
export function advancePlayback(playback, { layout, scrollRate, deltaMs }) {
  'worklet';
  const elapsedMs = (playback.elapsedMs + deltaMs) % BLINK_PERIOD_MS;
  if (layout.direction === 'none') return { scrollOffset: 0, elapsedMs, stepWeight: 1 };

  const scrollOffset = playback.scrollOffset + (scrollRate * deltaMs) / 1000;
  const hasStepped = Math.floor(scrollOffset) > Math.floor(playback.scrollOffset);
  const msSinceStep = ((scrollOffset % 1) * 1000) / scrollRate;
  const stepWeight = hasStepped ? Math.min(1, msSinceStep / Math.min(deltaMs, MAX_BLEND_MS)) : 1;
  return { scrollOffset: scrollOffset % layout.loopLength, elapsedMs, stepWeight };
}

/** Returns false when the two playback states are known to give the same frame. */
export function needsRedraw(layout, previous, next) {
  'worklet';
  return (
    layout.blink !== null ||
    previous.stepWeight !== next.stepWeight ||
    Math.floor(previous.scrollOffset) !== Math.floor(next.scrollOffset)
  );
}

export function computeBlendedFrame(layout, { scrollOffset, elapsedMs, stepWeight }) {
  'worklet';
  const frame = computeFrame(layout, { scrollOffset, elapsedMs });
  if (stepWeight === 1) return frame;

  const previousFrame = computeFrame(layout, { scrollOffset: scrollOffset - 1, elapsedMs });
  const dotCount = frame.length;
  for (let index = 0; index < dotCount; index++) {
    const previous = previousFrame[index];
    if (frame[index] !== previous) frame[index] = previous + (frame[index] - previous) * stepWeight;
  }
  return frame;
}
