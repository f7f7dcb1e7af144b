import { computePanelGrid } from '../../../libs/marquee/panelGrid';
import { computePreviewBounds } from '../../../libs/signs/previewBounds';
import { createSign } from '../../support/signs';

test.each([{ textSize: 'small' }, { holdStill: true }, { lines: ['HAPPY', 'BIRTHDAY'] }])(
  'the preview has the grid of the landscape Display for %j',
  (fields) => {
    const sign = createSign(fields);
    const { aspectRatio } = computePreviewBounds({ width: 390, height: 844, keyboardHeight: 0 });

    expect(computePanelGrid(sign, { width: 390, height: 390 / aspectRatio })).toEqual(
      computePanelGrid(sign, { width: 844, height: 390 })
    );
  }
);

test('the preview shrinks above the keyboard of a small phone', () => {
  expect(computePreviewBounds({ width: 320, height: 568, keyboardHeight: 253 }).maxWidth).toBe(169);
});

test('the preview keeps its full width above the keyboard of a large phone', () => {
  const { maxWidth } = computePreviewBounds({ width: 390, height: 844, keyboardHeight: 336 });

  expect(maxWidth).toBeGreaterThan(390);
});
