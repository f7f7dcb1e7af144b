import { readFile } from 'node:fs/promises';
import { decodeGif } from '../support/gifDecoder';
import { createFile, openExport } from './support/export';
import { expect, test } from './support/fixtures';
import { buyPro } from './support/pro';

async function shareFile(app, page) {
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Share');
  const download = await downloadEvent;
  return { url: download.url(), bytes: await readFile(await download.path()) };
}

test('acceptance check 10: free export', async ({ app, page }) => {
  await openExport(app);

  await createFile(app, 'GIF');
  const preview = app.getControl('img', 'Preview of your GIF').locator('img');
  await expect(preview).toHaveJSProperty('naturalWidth', 480);
  await expect(app.getText(/^480 × 270 · 3 s/)).toBeVisible();
  await app.pressButton('Save to Photos');

  await expect(app.getText('Saved to Photos')).toBeVisible();
  expect(await page.evaluate(() => window.dotglow.photos.savedUris)).toHaveLength(1);
});

test('acceptance check 11: pro restore', async ({ app }) => {
  await openExport(app);

  await app.selectOption('MP4, Pro');
  await expect(app.getControl('heading', 'Dotglow Pro')).toBeVisible();
  await buyPro(app);

  await expect(app.getControl('radio', 'MP4')).toBeChecked();
  await expect(app.getControl('button', 'Create MP4')).toBeEnabled();
});

test('a double tap on Create does not cancel the export', async ({ app, page }) => {
  await openExport(app);
  await page.evaluate(() => {
    window.resumeWrites = window.dotglow.files.pauseWrites(5);
  });
  await app.getControl('button', 'Create GIF').click();
  await app.getControl('button', 'Cancel').waitFor();

  await page.mouse.down();
  await page.mouse.up();
  await page.evaluate(() => window.resumeWrites());

  await expect(app.getText('Your GIF is ready')).toBeVisible();
});

test('the browser decodes a shared GIF to the same pixels as omggif', async ({ app, page }) => {
  await openExport(app, { style: { colorMode: 'gradient', gradient: 'rainbow' } });
  await createFile(app, 'GIF');
  const { url, bytes } = await shareFile(app, page);

  const browserPixels = await page.evaluate(async (fileUrl) => {
    const data = await (await fetch(fileUrl)).arrayBuffer();
    const decoder = new window.ImageDecoder({ data, type: 'image/gif' });
    const context = new OffscreenCanvas(480, 270).getContext('2d');
    context.drawImage((await decoder.decode({ frameIndex: 44 })).image, 0, 0);
    return new Uint8Array(context.getImageData(0, 0, 480, 270).data);
  }, url);

  expect(Buffer.compare(browserPixels, decodeGif(bytes).renderPicture(44))).toBe(0);
});

test('an MP4 plays in the preview at its size and duration', async ({ app, page }) => {
  await openExport(app, { isPro: true });
  await app.selectOption('MP4');
  await app.selectOption('720');

  await createFile(app, 'MP4');

  const readVideo = ({ videoWidth, videoHeight, duration, paused }) => ({
    videoWidth,
    videoHeight,
    duration,
    paused
  });
  await expect
    .poll(() => page.locator('video').evaluate(readVideo))
    .toEqual({ videoWidth: 720, videoHeight: 406, duration: 3, paused: false });
});
