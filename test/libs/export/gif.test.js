import { GRADIENT_STOPS } from '../../../constants/gradients';
import { DOT_STYLES } from '../../../constants/sign';
import { encodeGif } from '../../../libs/export/gif';
import { renderVideoFrames } from '../../../libs/export/video';
import {
  computeMeanDifference,
  createOptions,
  exportAndDecode,
  getPixel,
  readCellCenters,
  readDots,
  readText
} from './exportBuilders';

const LETTER_F = ['#####', '#....', '#....', '####.', '#....', '#....', '#....'];
const SLOW_LETTER = { lines: ['F'], speed: 1 };
const TRANSPARENT = [0, 0, 0, 0];
const WATERMARK_PLATE = [38, 41, 50, 255];

/** Returns the RGBA pixels at the end of the GIF and at the end of the video. */
function renderLastPictures(options) {
  const gif = exportAndDecode(options);
  return [
    gif.renderPicture(gif.images.length - 1),
    [...renderVideoFrames({ ...options, hasSpill: false })].at(-1).bytes
  ];
}

describe.each([
  [480, '16:9', 270, 7],
  [480, '1:1', 480, 7],
  [480, '9:16', 854, 7],
  [480, '4:1', 120, 18],
  [720, '16:9', 406, 7],
  [720, '1:1', 720, 7],
  [720, '9:16', 1280, 7],
  [720, '4:1', 180, 17],
  [1080, '16:9', 608, 7],
  [1080, '1:1', 1080, 7],
  [1080, '9:16', 1920, 7],
  [1080, '4:1', 270, 17]
])('a GIF %i wide at %s', (width, aspect, height, lastColumn) => {
  test('has its size and duration, and ends with the scrolled text', () => {
    const options = createOptions({ sign: SLOW_LETTER, width, aspect });

    const gif = exportAndDecode(options);

    expect(gif).toMatchObject({ width, height, durationMs: 1000 });
    expect(readText(gif.renderPicture(3), options)).toEqual({ column: lastColumn, rows: LETTER_F });
  });

  test('leaves only the lit dots when it is transparent', () => {
    const options = createOptions({ sign: SLOW_LETTER, width, aspect, transparent: true });

    const picture = exportAndDecode(options).renderPicture(3);

    const opaqueCells = readCellCenters(picture, options)
      .flat()
      .filter(([, , , alpha]) => alpha > 0);
    expect(readText(picture, options)).toEqual({ column: lastColumn, rows: LETTER_F });
    expect(opaqueCells).toHaveLength(14);
    expect(getPixel(picture, width, 0, 0)).toEqual(TRANSPARENT);
  });
});

describe('timing', () => {
  test.each([10, 15, 24, 30])('30 s at %i fps lasts 30 s', (fps) => {
    const options = createOptions({ sign: { lines: ['F'], speed: 10 }, durationS: 30, fps });

    expect(exportAndDecode(options).durationMs).toBe(30000);
  });

  test('loops for ever', () => {
    expect(exportAndDecode(createOptions()).loopCount).toBe(0);
  });

  test('merges identical frames into one longer image', () => {
    expect(exportAndDecode(createOptions({ sign: SLOW_LETTER })).delaysMs).toEqual([
      300, 200, 300, 200
    ]);
  });

  test('writes a still sign as one image', () => {
    const options = createOptions({ sign: { holdStill: true }, durationS: 30 });

    expect(exportAndDecode(options).delaysMs).toEqual([30000]);
  });

  test('ends one step before its start, so that the loop does not jump', () => {
    const options = createOptions({ sign: SLOW_LETTER, aspect: '16:9', durationS: 7 });

    const gif = exportAndDecode(options);

    expect(readText(gif.renderPicture(gif.images.length - 1), options).column).toBe(11);
    expect(readText(gif.renderPicture(0), options).column).toBe(10);
  });

  test('reports progress that rises from 0 to 1', () => {
    const chunks = [...encodeGif(createOptions({ sign: SLOW_LETTER }))];

    expect([...new Set(chunks.map(({ progress }) => progress))]).toEqual([0, 0.3, 0.5, 0.8, 1]);
  });
});

describe('pictures', () => {
  test.each([
    ...DOT_STYLES.map((dotStyle) => [dotStyle, { dotStyle }]),
    ['a gradient', { colorMode: 'gradient', gradient: 'rainbow' }],
    ['a blink', { blink: 'random' }],
    ['a light background', { bgColor: '#FFFFFF' }],
    ['several lines', { lines: ['GO', 'TEAM'] }]
  ])('%s differs from the full-colour video frame by under 2 levels on average', (_name, sign) => {
    const [picture, videoFrame] = renderLastPictures(createOptions({ sign }));

    expect(computeMeanDifference(picture, videoFrame)).toBeLessThan(2);
  });

  test.each(Object.keys(GRADIENT_STOPS))(
    'keeps the colour of every dot of the %s gradient on mid-grey',
    (gradient) => {
      const sign = { lines: ['HHHHHHHH'], colorMode: 'gradient', gradient, bgColor: '#777777' };
      const options = createOptions({ sign });
      const [picture, videoFrame] = renderLastPictures(options).map((rgba) =>
        readCellCenters(rgba, options).flat(2)
      );

      const differences = picture.map((level, index) => Math.abs(level - videoFrame[index]));

      expect(Math.max(...differences)).toBeLessThan(40);
    }
  );

  test('keeps the exact colours of the sign', () => {
    const sign = { ...SLOW_LETTER, dotStyle: 'pixel', color: '#34E065', bgColor: '#101840' };
    const options = createOptions({ sign });

    const picture = exportAndDecode(options).renderPicture(0);

    expect(readCellCenters(picture, options)[2][21]).toEqual([0x34, 0xe0, 0x65, 255]);
    expect(getPixel(picture, 480, 0, 0)).toEqual([0x10, 0x18, 0x40, 255]);
  });

  test('draws the user’s patterns', () => {
    const patterns = [{ name: 'bars', width: 5, height: 7, cells: '10101'.repeat(7) }];
    const options = createOptions({ sign: { lines: ['{bars}'] }, patterns });

    const picture = exportAndDecode(options).renderPicture(0);

    expect(readText(picture, options).rows).toEqual(new Array(7).fill('#.#.#'));
  });

  test('draws the longest still text at the smallest size', () => {
    const options = createOptions({ sign: { lines: ['WIDE '.repeat(100)], holdStill: true } });

    expect(readDots(exportAndDecode(options).renderPicture(0), options).join('')).toContain('#');
  });

  test('crops later images to the cells that changed', () => {
    const { images } = exportAndDecode(createOptions({ sign: SLOW_LETTER }));

    expect(images[1]).toMatchObject({ x: 200, y: 25, width: 60, height: 70 });
  });
});

describe('the watermark', () => {
  const fullPanel = { lines: ['HHHHHHHH', 'HHHHHHHH'] };
  const readCorners = (gif) =>
    gif.images.map((_, index) => getPixel(gif.renderPicture(index), 480, 472, 112));

  test.each([false, true])(
    'stays above text that scrolls under it (transparent: %s)',
    (transparent) => {
      const gif = exportAndDecode(createOptions({ sign: fullPanel, watermark: true, transparent }));

      expect(readCorners(gif)).toEqual(new Array(10).fill(WATERMARK_PLATE));
    }
  );

  test('is absent unless asked for', () => {
    const gif = exportAndDecode(createOptions({ sign: fullPanel }));

    expect(readCorners(gif)).not.toContainEqual(WATERMARK_PLATE);
  });
});
