import { LED_COLORS } from './theme';

/**
 * The effects in grid order. `settings` lists the preset fields that apply, `defaults` overrides
 * DEFAULT_PRESET, and `isFlashing` effects require the photosensitivity warning at any frequency.
 */
export const EFFECTS = {
  solid: { settings: ['color'], defaults: { color: LED_COLORS.pink }, isStatic: true },
  breathing: {
    settings: ['color', 'frequencyHz'],
    defaults: { color: LED_COLORS.pink, frequencyHz: 0.5 }
  },
  sos: { settings: ['color'], defaults: { color: LED_COLORS.red }, isFlashing: true },
  police: { settings: ['frequencyHz'], defaults: { frequencyHz: 2.5 }, isFlashing: true },
  strobe: { settings: ['color', 'frequencyHz'], defaults: { frequencyHz: 2.5 }, isFlashing: true },
  party: { settings: ['frequencyHz'], defaults: { frequencyHz: 2 }, isFlashing: true },
  candle: { settings: ['color'], defaults: { color: LED_COLORS.orange } },
  beatFlash: {
    settings: ['color', 'frequencyHz', 'sensitivity'],
    defaults: { color: LED_COLORS.cyan, frequencyHz: 3, sensitivity: 80 },
    isFlashing: true,
    needsMicrophone: true
  },
  volumeWave: {
    settings: ['color', 'sensitivity'],
    defaults: { color: LED_COLORS.green, sensitivity: 40 },
    needsMicrophone: true
  }
};

export const EFFECT_IDS = Object.keys(EFFECTS);

export const DEFAULT_PRESET = { color: LED_COLORS.white, frequencyHz: 1, sensitivity: 60 };

export const MAX_SENSITIVITY = 100;

/** The WCAG 2.3.1 limit on flashes per second. No effect starts above it. */
export const SAFE_FREQUENCY_HZ = 3;

/** The frequency slider's values. Roughly logarithmic, so over half of its travel is below 3 Hz. */
export const FREQUENCY_STEPS_HZ = [
  0.5, 0.6, 0.7, 0.8, 0.9, 1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 12, 15, 20
];

/** The colour slider's gradient stops, in order. */
export const COLOR_STOPS = {
  red: LED_COLORS.red,
  orange: LED_COLORS.orange,
  yellow: LED_COLORS.yellow,
  green: LED_COLORS.green,
  cyan: LED_COLORS.cyan,
  blue: LED_COLORS.blue,
  purple: '#9747FF',
  pink: LED_COLORS.pink,
  white: LED_COLORS.white
};

/** Polling faster than this often finds no new audio block on Android. */
export const METERING_INTERVAL_MS = 30;

/** The level in dBFS that the microphone reports for no signal or for a failed read. */
export const SILENCE_DB = -160;
