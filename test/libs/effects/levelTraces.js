import { METERING_INTERVAL_MS } from '../../../constants/effects';
import { createBeatDetector } from '../../../libs/effects/beatDetector';
import { convertEnergyToDb } from '../../../libs/effects/decibels';
import { createPeakSmoother } from '../../../libs/effects/peakSmoother';
import { createLehmerGenerator, LEHMER_MODULUS } from '../../support/random';

const SAMPLES_PER_MS = 4;
const DURATION_MS = 20000;
const FIRST_BEAT_MS = 1000;
const TOLERANCE_MS = 70;
const POLL_JITTER_MS = 8;
const ANDROID_FAILED_READ_PROBABILITY = 0.01;
/** The weight of the previous reading in iOS's average. Apple does not document the real one. */
const IOS_SMOOTHING = 0.5;
const KICK_AMPLITUDE = 0.4;

const { abs, exp, floor, max, sin, sqrt, PI } = Math;

/** A seeded generator of numbers from 0 to 1. */
function createRandomGenerator(seed) {
  const getNextInteger = createLehmerGenerator(seed);
  return () => getNextInteger() / LEHMER_MODULUS;
}

function sampleSine(frequencyHz, timeMs) {
  return sin((2 * PI * frequencyHz * timeMs) / 1000);
}

/** Polls the waveform `getSample(timeMs)` as on `platform`: an average, or a smoothed peak. */
function meterWaveform(getSample, { platform, seed }) {
  const getRandom = createRandomGenerator(seed);
  const smoothPeak = createPeakSmoother();
  const trace = [];
  let averagePower = 0;
  for (let timeMs = 0; timeMs < DURATION_MS;) {
    const intervalMs = METERING_INTERVAL_MS + floor(getRandom() * POLL_JITTER_MS);
    const samples = Array.from({ length: intervalMs * SAMPLES_PER_MS }, (_, index) =>
      abs(getSample(timeMs + index / SAMPLES_PER_MS))
    );
    timeMs += intervalMs;
    const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    averagePower = IOS_SMOOTHING * averagePower + (1 - IOS_SMOOTHING) * power;
    const peakPower = getRandom() < ANDROID_FAILED_READ_PROBABILITY ? 0 : max(...samples) ** 2;
    const levelDb =
      platform === 'ios'
        ? convertEnergyToDb(averagePower)
        : smoothPeak(convertEnergyToDb(peakPower));
    trace.push({ timeMs, levelDb });
  }
  return trace;
}

/**
 * Uneven kicks at `bpm`, with off-beat hi-hats, a held chord and a swelling crowd. `crowdDb` is
 * the crowd's RMS level relative to the start of a kick.
 */
export function createMusicTrace({ bpm, crowdDb, platform, seed }) {
  const getRandom = createRandomGenerator(seed);
  const sampleNoise = () => 2 * (getRandom() + getRandom() + getRandom() - 1.5);
  const periodMs = 60000 / bpm;
  const beatCount = floor((DURATION_MS - FIRST_BEAT_MS) / periodMs);
  const accents = Array.from({ length: beatCount }, () => 0.75 + 0.5 * getRandom());
  const crowdLevel = 10 ** (crowdDb / 20) / sqrt(2);

  function getSample(timeMs) {
    const accent = accents[floor((timeMs - FIRST_BEAT_MS) / periodMs)] ?? 0;
    const sinceKickMs = abs(timeMs - FIRST_BEAT_MS) % periodMs;
    const kick = exp(-sinceKickMs / 90) * sampleSine(80, sinceKickMs);
    const hiHat = 0.1 * exp(-((sinceKickMs + periodMs / 2) % periodMs) / 25) * sampleNoise();
    const chord = 0.06 * (sampleSine(220, timeMs) + sampleSine(277, timeMs));
    const crowd = crowdLevel * (1 + 0.3 * sampleSine(0.23, timeMs)) * sampleNoise();
    return KICK_AMPLITUDE * (accent * (kick + hiHat) + chord + crowd);
  }

  return {
    trace: meterWaveform(getSample, { platform, seed }),
    beatTimesMs: accents.map((_, index) => FIRST_BEAT_MS + index * periodMs)
  };
}

export function createToneTrace({ frequencyHz, amplitude, platform, seed }) {
  return meterWaveform((timeMs) => amplitude * sampleSine(frequencyHz, timeMs), { platform, seed });
}

export function detectBeatTimes(trace, sensitivity) {
  const detectBeat = createBeatDetector();
  return trace.filter((sample) => detectBeat(sample, sensitivity)).map(({ timeMs }) => timeMs);
}

export function computeF1Score({ trace, beatTimesMs }, sensitivity) {
  const detectedTimesMs = detectBeatTimes(trace, sensitivity);
  const matchCount = beatTimesMs.filter((beatMs) =>
    detectedTimesMs.some((detectedMs) => abs(detectedMs - beatMs) <= TOLERANCE_MS)
  ).length;
  return (2 * matchCount) / (beatTimesMs.length + detectedTimesMs.length);
}
