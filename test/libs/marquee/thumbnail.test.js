import { layoutThumbnail } from '../../../libs/marquee/thumbnail';
import { cropRows, drawFrame, drawText } from './drawing';

const CARD = { width: 358, height: 80 };
const NARROW_CARD = { width: 288, height: 80 };

function drawThumbnail(lines, box = CARD) {
  return cropRows(drawFrame(layoutThumbnail({ sign: { lines }, box })));
}

test('gives short text 11 rows', () => {
  expect(layoutThumbnail({ sign: { lines: ['HI'] }, box: CARD }).rowCount).toBe(11);
});

test('leaves a margin on each side of text that fills the width', () => {
  const rows = drawFrame(layoutThumbnail({ sign: { lines: ['HAPPY HOUR'] }, box: CARD }));
  expect(rows.findLast((row) => row.includes('#'))).toMatch(/^\.{4}#.*#\.{4}$/);
});

test('keeps typed lines', () => {
  expect(drawThumbnail(['GO', 'TEAM'])).toEqual(drawText('GO\nTEAM'));
});

test('keeps legible text on one line in a tall box', () => {
  expect(drawThumbnail(['MATCH POINT'], { ...CARD, height: 150 })).toEqual(drawText('MATCH POINT'));
});

test('does not wrap only an emoji', () => {
  expect(drawThumbnail(['FRESH COFFEE ☕'], NARROW_CARD)).toEqual(drawText('FRESH COFFEE ☕'));
});

test('wraps an emoji together with the word before it', () => {
  expect(drawThumbnail(['HAPPY BIRTHDAY 🎂'], { width: 322, height: 150 })).toEqual(
    drawText('HAPPY\nBIRTHDAY 🎂')
  );
});

test('wraps text that would be small on one line', () => {
  expect(drawThumbnail(['WELCOME HOME DEAR GRANDMA'])).toEqual(
    drawText('WELCOME HOME\nDEAR GRANDMA')
  );
});

test('shows the start of 500 characters', () => {
  expect(drawThumbnail(['PLAY MUSIC '.padEnd(500, 'X')])).toEqual(drawText('PLAY MUSIC'));
});

test('shows the start of four lines on one line', () => {
  expect(drawThumbnail(['PLAY', 'MUSIC', 'ALL', 'NIGHT'])).toEqual(drawText('PLAY MUSIC'));
});

test('leaves a margin before the start of a long text', () => {
  const rows = drawFrame(layoutThumbnail({ sign: { lines: ['H'.repeat(500)] }, box: CARD }));
  expect(rows.find((row) => row.includes('#')).indexOf('#')).toBe(4);
});
