import { expect, test } from './support/fixtures';

test('a setting survives a relaunch', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.toggleSwitch('Keep the screen on');

  await app.relaunch();
  await app.openTab('Settings');

  await expect(app.getControl('switch', 'Keep the screen on')).not.toBeChecked();
});
