import { test } from './fixtures';

function failStorageMethod(methodName) {
  Storage.prototype[methodName] = () => {
    throw new Error(`${methodName} failed`);
  };
}

test('unreadable record', async ({ app, captureScreen }) => {
  await app.launch({ settings: { keepAwake: 'yes' } });
  await captureScreen('error-unreadable-record');
});

test('failed write', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.openTab('Settings');
  await page.evaluate(failStorageMethod, 'setItem');
  await app.toggleSwitch('Keep the screen on');
  await captureScreen('error-failed-write');
});

// React logs the caught error, which the `app` fixture would count as a failure.
test('failed launch', async ({ page, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('dotglow:settings:0', '{}'));
  await page.addInitScript(failStorageMethod, 'key');
  await page.goto('/');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('error-failed-launch');
});

test('invalid link', async ({ app, captureScreen }) => {
  await app.launch({}, '/#dotglow://match/golf');
  await captureScreen('error-invalid-link');
});
