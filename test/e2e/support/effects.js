import { PNG } from 'pngjs';
import { EFFECT_IDS } from '../../../constants/effects';
import { createDefaultPreset } from '../../../libs/effects/presets';
import strings from '../../../locales/en/effects.json';

/** Stored values of a user who has accepted the warning and changed no preset. */
const WARNING_ACCEPTED = {
  effects: {
    selectedEffect: 'solid',
    presets: Object.fromEntries(EFFECT_IDS.map((effect) => [effect, createDefaultPreset(effect)])),
    hasAcceptedWarning: true
  }
};

/** Opens the Effects tab with the warning accepted. Chromium denies all but `permissions`. */
export async function openEffects(app, page, { permissions = ['microphone'] } = {}) {
  await page.context().grantPermissions(permissions);
  await app.launch(WARNING_ACCEPTED);
  await app.openTab('Effects');
}

export async function startEffect(app, effect) {
  await app.selectOption(strings.names[effect]);
  await app.pressButton(strings.start[effect]);
  await app.getControl('img', `${strings.names[effect]} effect`).locator('canvas').waitFor();
}

export async function dragSliderToEnd(page, name) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

/** Taps near the top of the effect, clear of the controls. */
export function tapEffect(page) {
  return page
    .getByRole('button', { name: /^(Show|Hide) controls$/ })
    .click({ position: { x: 200, y: 60 } });
}

/** Returns the mean of a PNG's colour channels, from 0 to 255. */
export function computeBrightness(pngBytes) {
  const channels = PNG.sync.read(pngBytes).data.filter((_, index) => index % 4 !== 3);
  return Math.round(channels.reduce((sum, value) => sum + value, 0) / channels.length);
}
