import * as v from 'valibot';
import {
  DEFAULT_PRESET,
  EFFECTS,
  FREQUENCY_STEPS_HZ,
  MAX_SENSITIVITY,
  SAFE_FREQUENCY_HZ
} from '../../constants/effects';
import { colorSchema, createIntegerSchema } from '../schemas';

export function createPresetSchema(effect) {
  return v.object({
    effect: v.literal(effect),
    color: colorSchema,
    frequencyHz: v.pipe(
      v.number(),
      v.minValue(FREQUENCY_STEPS_HZ[0]),
      v.maxValue(FREQUENCY_STEPS_HZ.at(-1))
    ),
    sensitivity: createIntegerSchema(0, MAX_SENSITIVITY)
  });
}

export function createDefaultPreset(effect) {
  return { effect, ...DEFAULT_PRESET, ...EFFECTS[effect].defaults };
}

/** True for a flashing effect, and for any other that is set fast enough to flash. */
export function isFlashingPreset({ effect, frequencyHz }) {
  return EFFECTS[effect].isFlashing || frequencyHz > SAFE_FREQUENCY_HZ;
}

export function limitToSafeFrequency(preset) {
  return { ...preset, frequencyHz: Math.min(preset.frequencyHz, SAFE_FREQUENCY_HZ) };
}
