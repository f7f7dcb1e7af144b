import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { drawEffectFrame } from '../../../components/effects/effectShader';
import { FRAME_FUNCTIONS } from '../../../libs/effects/frames';
import { advancePlayback, INITIAL_PLAYBACK } from '../../../libs/effects/playback';
import { createDefaultPreset, limitToSafeFrequency } from '../../../libs/effects/presets';

const SIZE = { width: 12, height: 16 };
const PIXEL_FORMAT = { ...SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
const FRAME_RATE = 60;
const FRAME_COUNT = 3 * FRAME_RATE;
/** The worst case: a full-scale beat as often as the detector allows, every 150 ms. */
const BEAT_INTERVAL_FRAMES = 9;
/** WCAG 2.3.1's threshold for luminance. Applying it to each channel also counts red flashes. */
const MIN_TRANSITION = 0.1;

// A canvas does not retain its surface, which CanvasKit frees when it is garbage-collected.
const surface = Skia.Surface.Make(SIZE.width, SIZE.height);

function renderPixels(preset, playback) {
  const canvas = surface.getCanvas();
  drawEffectFrame(canvas, { ...preset, ...SIZE, frame: FRAME_FUNCTIONS[preset.effect](playback) });
  return canvas.readPixels(0, 0, PIXEL_FORMAT);
}

function renderFrames(preset) {
  let playback = INITIAL_PLAYBACK;
  return Array.from({ length: FRAME_COUNT }, (_, index) => {
    const hasBeat = index % BEAT_INTERVAL_FRAMES === 0;
    const input = { deltaMs: 1000 / FRAME_RATE, hasBeat, soundLevel: Number(hasBeat) };
    playback = advancePlayback(playback, { ...input, frequencyHz: preset.frequencyHz });
    return renderPixels(preset, playback);
  });
}

/** The mean linear intensity of one RGB channel, from 0 to 1. */
function computeIntensity(pixels, channelIndex) {
  const values = pixels.filter((_, index) => index % 4 === channelIndex);
  return values.reduce((sum, value) => sum + (value / 255) ** 2.2, 0) / values.length;
}

/** Returns the indices at which `intensities` complete a flash: a rise and then a fall. */
function findFlashIndices(intensities) {
  const flashIndices = [];
  let isRising = false;
  let extreme = 0;
  intensities.forEach((intensity, index) => {
    extreme = isRising ? Math.max(extreme, intensity) : Math.min(extreme, intensity);
    if (Math.abs(intensity - extreme) < MIN_TRANSITION) return;
    if (isRising) flashIndices.push(index);
    isRising = !isRising;
    extreme = intensity;
  });
  return flashIndices;
}

/** The most flashes that end within one second, less one frame for rounding. */
function countPeakFlashes(intensities) {
  const indices = findFlashIndices(intensities);
  const counts = indices.map(
    (start) => indices.filter((index) => index >= start && index < start + FRAME_RATE - 1).length
  );
  return Math.max(0, ...counts);
}

/** Counts each channel, and the strongest of the three, which adds up flashes of any colour. */
function countFlashesPerSecond(preset) {
  const frames = renderFrames(preset).map((pixels) => {
    const intensities = [0, 1, 2].map((channelIndex) => computeIntensity(pixels, channelIndex));
    return [...intensities, Math.max(...intensities)];
  });
  const signals = frames[0].map((_, signalIndex) => frames.map((frame) => frame[signalIndex]));
  return Math.max(...signals.map(countPeakFlashes));
}

test.each([
  ['solid', 0],
  ['breathing', 1],
  ['sos', 3],
  ['police', 3],
  ['strobe', 3],
  ['party', 1],
  ['candle', 0],
  ['beatFlash', 3],
  ['volumeWave', 0]
])('%s at its defaults flashes at most %i times in a second', (effect, expected) => {
  expect(countFlashesPerSecond(createDefaultPreset(effect))).toBe(expected);
});

test.each(['breathing', 'police', 'strobe', 'party', 'beatFlash'])(
  '%s saved at 20 Hz starts at no more than 3 flashes a second',
  (effect) => {
    const preset = limitToSafeFrequency({ ...createDefaultPreset(effect), frequencyHz: 20 });

    expect(countFlashesPerSecond(preset)).toBeLessThanOrEqual(3);
  }
);

test('the strobe at its highest frequency flashes 20 times a second', () => {
  expect(countFlashesPerSecond({ ...createDefaultPreset('strobe'), frequencyHz: 20 })).toBe(20);
});

test('solid white lights every pixel fully', () => {
  const pixels = renderPixels({ effect: 'solid', color: '#FFFFFF' }, INITIAL_PLAYBACK);

  expect([...new Set(pixels)]).toEqual([255]);
});
