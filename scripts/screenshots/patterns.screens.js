import { EXAMPLE_GRID } from '../../constants/patterns';
import { drawStroke, launchOnLibrary } from '../../test/e2e/support/patterns';
import { createPattern, createWaveGrid } from '../../test/support/patterns';
import { test } from './fixtures';

const PATTERNS = [
  createPattern({ ...EXAMPLE_GRID, createdAt: '2027-01-04T12:00:00.000Z' }),
  createPattern({
    ...createWaveGrid(64, 16),
    id: 'pattern-2',
    name: 'Wave',
    createdAt: '2027-01-03T12:00:00.000Z'
  }),
  createPattern({ id: 'pattern-3', name: 'WEMBLEY WARRIORS WOW' })
];

test('empty library', async ({ app, captureScreen }) => {
  await launchOnLibrary(app, { isPro: false });
  await captureScreen('drawings-empty-locked');
});

test('library and dot editor', async ({ app, page, captureScreen }) => {
  await launchOnLibrary(app, { patterns: PATTERNS });
  await captureScreen('drawings');

  await app.pressButton('More for Crown');
  await app.pressButton('Rename');
  await app.enterText('Name', 'Wave');
  await captureScreen('drawings-rename-error');
  await app.pressButton('Close');

  await app.pressButton('New drawing');
  await captureScreen('dot-editor-blank');
  await drawStroke(
    page,
    [
      [0.5, 0.25],
      [0.8, 0.5],
      [0.5, 0.75],
      [0.2, 0.5],
      [0.5, 0.25]
    ],
    { steps: 2 }
  );
  await captureScreen('dot-editor');
  await app.pressButton('Back');

  await app.pressButton('Edit Wave');
  await app.getControl('img', 'Preview').click();
  await captureScreen('dot-editor-largest');
  await app.pressButton('Size');
  await app.pressButton('Narrower');
  await captureScreen('dot-editor-size');
  await app.pressButton('Resize');

  await app.pressButton('Insert in sign');
  await captureScreen('dot-editor-replace');
  await app.answerDialog('Replace');
  await captureScreen('drawings-inserted');
});
