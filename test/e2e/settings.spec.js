import { expect, test } from './support/fixtures';

test('a setting survives a relaunch', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.toggleSwitch('Keep the screen on');

  await app.relaunch();
  await app.openTab('Settings');

  await expect(app.getControl('switch', 'Keep the screen on')).not.toBeChecked();
});

test('no event is tracked at launch after opting out', async ({ app, page }) => {
  const countEvents = () => page.evaluate(() => window.dotglow.analytics.events.length);
  await app.launch();
  await app.openTab('Settings');
  expect(await countEvents()).toBe(1);

  await app.toggleSwitch('Allow usage statistics');
  await app.relaunch();
  await app.openTab('Settings');

  expect(await countEvents()).toBe(0);
});
