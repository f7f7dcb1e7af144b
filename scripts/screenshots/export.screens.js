import { createFile, openExport } from '../../test/e2e/support/export';
import { test } from './fixtures';

const style = { dotStyle: 'heart', colorMode: 'gradient', gradient: 'rainbow', textSize: 'medium' };

test('free export', async ({ app, page, captureScreen }) => {
  await openExport(app, { style });
  await captureScreen('export-options');

  await page.evaluate(() => window.dotglow.files.setFreeBytes(0));
  await app.pressButton('Create GIF');
  await captureScreen('export-no-space');

  await page.evaluate(() => {
    window.dotglow.files.setFreeBytes(Infinity);
    window.resumeWrites = window.dotglow.files.pauseWrites(60);
  });
  await app.pressButton('Try again');
  await captureScreen('export-progress');

  await page.evaluate(() => window.resumeWrites());
  await app.getText('Your GIF is ready').waitFor();
  await captureScreen('export-ready');

  await page.evaluate(() => window.dotglow.photos.setOutcome('denied'));
  await app.pressButton('Save to Photos');
  await captureScreen('export-photos-denied');
});

test('Pro export', async ({ app, page, captureScreen }) => {
  await openExport(app, {
    isPro: true,
    style: { ...style, lines: ['OPEN', 'TILL', 'LATE'], textSize: 'large' }
  });
  await app.selectOption('1:1');
  await app.toggleSwitch('Transparent background');
  await captureScreen('export-transparent-options');

  await createFile(app, 'GIF');
  await app.pressButton('Save to Photos');
  await captureScreen('export-transparent-saved');

  await app.pressButton('Change options');
  await app.selectOption('MP4');
  await app.selectOption('9:16');
  await createFile(app, 'MP4');
  await captureScreen('export-video');

  await page.evaluate(() => (window.dotglow.encoder.isAvailable = false));
  await app.pressButton('Change options');
  await captureScreen('export-no-encoder');
});

test('export of a long message', async ({ app, captureScreen }) => {
  await openExport(app, { style: { lines: ['FRESH COFFEE AND CAKES ALL DAY'], speed: 1 } });
  await app.selectOption('4:1');
  await captureScreen('export-cut-off');
});
