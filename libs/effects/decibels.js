import { SILENCE_DB } from '../../constants/effects';

/** Converts `levelDb` in dBFS to linear energy, where full scale is 1. */
export function convertDbToEnergy(levelDb) {
  return 10 ** (levelDb / 10);
}

export function convertEnergyToDb(energy) {
  return Math.max(SILENCE_DB, 10 * Math.log10(energy));
}
