import { BREATHING_SHADER, CANDLE_SHADER, SOLID_SHADER } from './ambient';
import { SHADER_HEADER, SHADER_MAIN } from './common';
import { PARTY_SHADER } from './party';
import { POLICE_SHADER, SOS_SHADER, STROBE_SHADER } from './signals';
import { BEAT_FLASH_SHADER, VOLUME_WAVE_SHADER } from './sound';

const EFFECT_SHADERS = {
  solid: SOLID_SHADER,
  breathing: BREATHING_SHADER,
  sos: SOS_SHADER,
  police: POLICE_SHADER,
  strobe: STROBE_SHADER,
  party: PARTY_SHADER,
  candle: CANDLE_SHADER,
  beatFlash: BEAT_FLASH_SHADER,
  volumeWave: VOLUME_WAVE_SHADER
};

/** Returns the SkSL of `effect`. Its uniforms are `size`, `tint`, `gain` and the effect's frame. */
export function getShaderSource(effect) {
  return SHADER_HEADER + EFFECT_SHADERS[effect] + SHADER_MAIN;
}
