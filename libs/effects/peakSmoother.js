import { SILENCE_DB } from '../../constants/effects';
import { convertDbToEnergy, convertEnergyToDb } from './decibels';

/**
 * Returns `smoothPeak(peakDb)`, which turns successive peak readings into an average level in dBFS.
 * Unsmoothed, the peaks of a crowd vary enough from one reading to the next to count as beats.
 */
export function createPeakSmoother() {
  let previousPeakDb = SILENCE_DB;
  let energy = 0;

  return function smoothPeak(peakDb) {
    const isFailedRead = peakDb <= SILENCE_DB && previousPeakDb > SILENCE_DB;
    previousPeakDb = peakDb;
    if (!isFailedRead) energy = (energy + convertDbToEnergy(peakDb)) / 2;
    return convertEnergyToDb(energy);
  };
}
