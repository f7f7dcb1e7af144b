import * as fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { DEFAULT_SIGN_STYLE } from '../../../constants/sign';
import { computePanelColors } from '../../../libs/marquee/panelColors';

function computeColumns(style, columnCount) {
  return computePanelColors({ ...DEFAULT_SIGN_STYLE, ...style }, columnCount).columns;
}

function computeMinContrast(style) {
  const ratios = computeColumns(style, 24).map(([r, g, b]) =>
    tinycolor.readability({ r, g, b }, style.bgColor)
  );
  return Math.min(...ratios);
}

test('gives every column the solid colour, whatever the gradient field holds', () => {
  expect(computeColumns({ color: '#FF9500', gradient: 'ocean' }, 2)).toEqual([
    [255, 149, 0],
    [255, 149, 0]
  ]);
});

test('interpolates a gradient from the first column to the last', () => {
  const columns = computeColumns({ colorMode: 'gradient', gradient: 'flame' }, 5);
  expect(columns.map(([, green]) => green)).toEqual([45, 84, 122, 171, 220]);
});

test('keeps a gradient readable on white', () => {
  const style = { colorMode: 'gradient', gradient: 'rainbow', bgColor: '#FFFFFF' };
  expect(computeMinContrast(style)).toBeGreaterThanOrEqual(3);
});

test.each(['#000000', '#FFFFFF', '#777777', '#FF3B30'])('keeps %s readable on itself', (color) => {
  expect(computeMinContrast({ color, bgColor: color })).toBeGreaterThanOrEqual(3);
});

test('keeps any colour readable on any background', () => {
  const hexColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const property = fc.property(hexColor, hexColor, (color, bgColor) => {
    expect(computeMinContrast({ color, bgColor })).toBeGreaterThanOrEqual(3);
  });
  fc.assert(property, { seed: 1 });
});
