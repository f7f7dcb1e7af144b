import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { DOT_STYLES } from '../../../constants/sign';
import { createPanelMaterial, drawPanel } from '../../../hooks/panel/panelShader';
import { createScene } from '../../../libs/export/scene';
import { renderVideoFrames } from '../../../libs/export/video';
import { computeFrame } from '../../../libs/marquee/frame';
import {
  computeMeanDifference,
  createOptions,
  exportAndDecode
} from '../../libs/export/exportBuilders';

/** Returns the RGBA pixels of an export's first frame as the on-screen shader draws them. */
function renderPanel(options, hasSpill) {
  const { geometry, layout } = createScene(options);
  const { width, height, cellSize, columnCount, rowCount } = geometry;
  const material = createPanelMaterial(
    { ...options.sign, hasSpill },
    {
      columnCount,
      rowCount,
      width: columnCount * cellSize,
      height: rowCount * cellSize,
      pixelRatio: 1
    }
  );
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(options.sign.bgColor));
  canvas.translate(geometry.left, geometry.top);
  drawPanel(canvas, material, computeFrame(layout, { scrollOffset: 0, elapsedMs: 0 }));
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return surface.makeImageSnapshot().readPixels(0, 0, format);
}

test.each([
  ...DOT_STYLES.map((dotStyle) => [`${dotStyle} dots`, { dotStyle }]),
  ['a blink', { blink: 'random' }],
  ['a white background', { bgColor: '#FFFFFF' }],
  ['a blue background', { color: '#FFE03B', bgColor: '#1030A0' }],
  ['a gradient on mid-grey', { colorMode: 'gradient', gradient: 'rainbow', bgColor: '#777777' }]
])('a GIF with %s is within 2 levels of the on-screen dots on average', (_name, style) => {
  const options = createOptions({ sign: { ...style, holdStill: true } });

  const picture = exportAndDecode(options).renderPicture(0);

  expect(computeMeanDifference(picture, renderPanel(options, false))).toBeLessThan(2);
});

test('a video frame is within 2 levels of the on-screen dots and spill on average', () => {
  const options = createOptions({ sign: { holdStill: true } });

  const { bytes } = [...renderVideoFrames(options)].at(-1);

  expect(computeMeanDifference(bytes, renderPanel(options, true))).toBeLessThan(2);
});
