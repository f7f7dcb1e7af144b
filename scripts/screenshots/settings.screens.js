import { test } from './fixtures';

test('settings', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Settings');
  await captureScreen('settings');
});
