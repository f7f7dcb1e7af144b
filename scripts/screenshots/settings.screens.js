import { launchAsPro } from '../../test/e2e/support/pro';
import { test } from './fixtures';

/** A page's row is a button on a phone and a radio button beside the tablet's detail pane. */
async function openPage(app, name) {
  await app.launch();
  await app.openTab('Settings');
  await app.getControl('button', name).or(app.getControl('radio', name)).click();
}

test('settings', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Settings');
  await captureScreen('settings');

  await app.pressButton('Restore purchases');
  await captureScreen('settings-nothing-to-restore');
});

test('settings with Pro', async ({ app, captureScreen }) => {
  await launchAsPro(app);
  await app.openTab('Settings');
  await app.pressButton('Restore purchases');
  await captureScreen('settings-restored');
});

test('terms', async ({ app, captureScreen }) => {
  await openPage(app, 'Terms of use');
  await captureScreen('settings-terms');
});

test('privacy', async ({ app, captureScreen }) => {
  await openPage(app, 'Privacy policy');
  await captureScreen('settings-privacy');
});

test('licences', async ({ app, captureScreen }) => {
  await openPage(app, 'Font licences');
  await captureScreen('settings-licenses');

  await app.pressButton(/^DSEG/);
  await captureScreen('settings-licenses-expanded');
});
