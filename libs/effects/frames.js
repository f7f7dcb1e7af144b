// A frame is the uniforms of an effect's shader. Each value is bounded, because a GPU float loses
// precision on a time that grows for hours.

const MORSE_UNIT_MS = 200;
/** One character per Morse unit: the index of the lit symbol, or a space for a gap. */
const SOS_UNITS = '0 1 2   333 444 555   6 7 8       ';

/** Over a third, so that every 20 Hz flash covers a frame of a 60 Hz display. */
const STROBE_DUTY_CYCLE = 0.35;
const POLICE_FADE_CYCLES = 0.3;

/** In turns. The golden angle keeps successive hues far apart. */
const PARTY_HUE_STEP = 0.382;
const PARTY_CYCLES_PER_TURN = 48;

const BEAT_DECAY_MS = 150;
const BEAT_RING_TRAVEL_MS = 450;
/** By then the flash and its ring have faded out, and the frame stops changing. */
const BEAT_DURATION_MS = 1200;

function computeSolidFrame() {
  'worklet';
  return {};
}

function computeBreathingFrame({ phase }) {
  'worklet';
  return { level: (1 - Math.cos(2 * Math.PI * phase)) / 2 };
}

function computeSosFrame({ elapsedMs }) {
  'worklet';
  const unit = SOS_UNITS[Math.floor(elapsedMs / MORSE_UNIT_MS) % SOS_UNITS.length];
  return unit === ' ' ? { level: 0, symbolIndex: -1 } : { level: 1, symbolIndex: Number(unit) };
}

function computePoliceFrame({ phase }) {
  'worklet';
  const level = Math.min(1, (1 - (phase % 1)) / POLICE_FADE_CYCLES);
  return phase % 2 < 1 ? { redLevel: level, blueLevel: 0 } : { redLevel: 0, blueLevel: level };
}

function computeStrobeFrame({ phase }) {
  'worklet';
  return { level: phase % 1 < STROBE_DUTY_CYCLE ? 1 : 0 };
}

function computePartyFrame({ phase }) {
  'worklet';
  return {
    level: 1 - (phase % 1),
    hue: (Math.floor(phase) * PARTY_HUE_STEP) % 1,
    rotation: (phase / PARTY_CYCLES_PER_TURN) % 1
  };
}

/** Returns -1 to 1. The three frequencies have irrational ratios, so the sum never repeats. */
function computeSmoothNoise(elapsedMs, periodMs) {
  'worklet';
  const angle = (2 * Math.PI * elapsedMs) / periodMs;
  return (
    0.5 * Math.sin(angle) + 0.3 * Math.sin(angle * Math.SQRT2) + 0.2 * Math.sin(angle * Math.PI)
  );
}

function computeCandleFrame({ elapsedMs }) {
  'worklet';
  return {
    level: 0.85 + 0.15 * computeSmoothNoise(elapsedMs, 1900),
    sway: computeSmoothNoise(elapsedMs, 4300),
    curl: computeSmoothNoise(elapsedMs, 1500)
  };
}

function computeBeatFlashFrame({ sinceFlashMs }) {
  'worklet';
  const ageMs = Math.min(sinceFlashMs, BEAT_DURATION_MS);
  return { level: Math.exp(-ageMs / BEAT_DECAY_MS), ringRadius: ageMs / BEAT_RING_TRAVEL_MS };
}

function computeVolumeWaveFrame({ meter }) {
  'worklet';
  return { levels: meter.bars.map((bar) => bar.level), peaks: meter.bars.map((bar) => bar.peak) };
}

/** Each effect's pure function from a playback state to a frame. */
export const FRAME_FUNCTIONS = {
  solid: computeSolidFrame,
  breathing: computeBreathingFrame,
  sos: computeSosFrame,
  police: computePoliceFrame,
  strobe: computeStrobeFrame,
  party: computePartyFrame,
  candle: computeCandleFrame,
  beatFlash: computeBeatFlashFrame,
  volumeWave: computeVolumeWaveFrame
};

export function areFramesEqual(first, second) {
  'worklet';
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The frame that represents each effect on its tile and while it is paused. */
export const STILL_FRAMES = {
  solid: {},
  breathing: { level: 0.45 },
  sos: { level: 0.1, symbolIndex: -1 },
  police: { redLevel: 0.8, blueLevel: 0.8 },
  strobe: { level: 0.45 },
  party: { level: 1, hue: 0.85, rotation: 0.03 },
  candle: { level: 1, sway: 0.3, curl: 0.3 },
  beatFlash: { level: 0.2, ringRadius: 0.36 },
  volumeWave: {
    levels: [0.85, 0.6, 0.35, 0.55, 0.7, 0.4, 0.25, 0.1],
    peaks: [1, 0.8, 0.6, 0.75, 0.9, 0.65, 0.45, 0.3]
  }
};
