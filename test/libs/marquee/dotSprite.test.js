import { DOT_STYLES } from '../../../constants/sign';
import { createDotSprite } from '../../../libs/marquee/dotSprite';

const SIZE = 33;
const CENTER_INDEX = (SIZE * SIZE - 1) / 2;

test('gives each of the eight styles its own shape', () => {
  const shapes = DOT_STYLES.map((dotStyle) => createDotSprite(dotStyle, SIZE).coverage.join());
  expect(new Set(shapes).size).toBe(8);
});

test.each(DOT_STYLES)('antialiases the edge of %s', (dotStyle) => {
  const { coverage } = createDotSprite(dotStyle, SIZE);
  expect(coverage.some((opacity) => opacity > 0 && opacity < 255)).toBe(true);
});

test.each(DOT_STYLES)('fades the bloom of %s at the edge of the cell', (dotStyle) => {
  const topRow = createDotSprite(dotStyle, SIZE).bloom.subarray(0, SIZE);
  expect(Math.max(...topRow)).toBeLessThan(16);
});

test('leaves the centre of neon open', () => {
  expect(createDotSprite('neon', SIZE).coverage[CENTER_INDEX]).toBe(0);
});

test('makes a circle brightest at its centre', () => {
  const { core } = createDotSprite('circle', SIZE);
  expect(core.indexOf(Math.max(...core))).toBe(CENTER_INDEX);
});

test('keeps pixel flat', () => {
  expect(Math.max(...createDotSprite('pixel', SIZE).core)).toBe(0);
});
