import { computeVideoSettings, renderVideoFrames } from '../../../libs/export/video';
import { createOptions, readCellCenters, readText } from './exportBuilders';

function mapFrames(options, readFrame) {
  const results = [];
  for (const { bytes } of renderVideoFrames(options)) {
    if (bytes !== null) results.push(readFrame(bytes));
  }
  return results;
}

test('yields every frame, also those in which nothing moved', () => {
  const options = createOptions({ sign: { lines: ['F'], speed: 1 } });

  const columns = mapFrames(options, (rgba) => readText(rgba, options).column);

  expect(columns).toEqual([21, 21, 21, 20, 20, 19, 19, 19, 18, 18]);
});

test('leaves no trace of earlier frames after a whole loop', () => {
  const options = createOptions({ sign: { lines: ['F'] }, aspect: '16:9', durationS: 3 });

  const frames = mapFrames(options, (rgba) => Buffer.from(rgba));

  expect(frames[15].equals(frames[0])).toBe(true);
});

test('fits whole blink periods into an odd duration', () => {
  const sign = { lines: ['F'], holdStill: true, blink: 'breathing', dotStyle: 'pixel' };
  const options = createOptions({ sign, durationS: 3 });

  const peakReds = mapFrames(options, (rgba) =>
    Math.max(
      ...readCellCenters(rgba, options)
        .flat()
        .map(([red]) => red)
    )
  );

  expect(peakReds.slice(15)).toEqual(peakReds.slice(0, 15));
  expect(Math.min(...peakReds)).toBeLessThan(128);
});

test('gives the encoder an even size and a bit rate that grows with it', () => {
  expect(computeVideoSettings({ width: 480, aspect: '9:16', fps: 10 })).toEqual({
    width: 480,
    height: 854,
    fps: 10,
    bitRate: 1500000
  });
  expect(computeVideoSettings({ width: 1080, aspect: '9:16', fps: 30 }).bitRate).toBe(9331200);
});
