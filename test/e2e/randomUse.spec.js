import * as fc from 'fast-check';
import { expect, test } from './support/fixtures';

const ACTION_COUNT = 2000;
const SEED = Number(process.env.RANDOM_USE_SEED ?? 1);

const CONTROL_SELECTOR = 'button, input, textarea, [role=tab], [role=radio], [role=switch]';
const BACK_SELECTOR = '[aria-label=Back], [aria-label=Close], [aria-label="Exit full screen"]';

const actionArbitrary = fc.record({
  type: fc.oneof(
    { arbitrary: fc.constant('tap'), weight: 93 },
    { arbitrary: fc.constant('back'), weight: 6 },
    { arbitrary: fc.constant('reload'), weight: 1 }
  ),
  controlIndex: fc.nat(),
  text: fc.constantFrom(
    'GO TEAM',
    'Lions',
    '12:30',
    '',
    '👍🏽 שלום {Drawing}',
    'A\nB',
    'W'.repeat(501)
  )
});

/** Runs in the page: taps or fills one of the controls that a finger can reach. */
async function activateControl({ selector, controlIndex, text }) {
  const controls = [...document.querySelectorAll(selector)].filter((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  const control = controls[controlIndex % controls.length];
  control?.click();
  if (control?.matches('input, textarea')) {
    control.select();
    document.execCommand('insertText', false, text);
  }
  await new Promise(requestAnimationFrame);
}

// The `app` fixture fails the test on any exception or console error.
test('2,000 random taps, back presses and reloads leave every record readable', async ({
  app,
  page
}) => {
  test.setTimeout(900000);
  await app.launch();

  for (const action of fc.sample(fc.noBias(actionArbitrary), {
    seed: SEED,
    numRuns: ACTION_COUNT
  })) {
    const selector = action.type === 'back' ? BACK_SELECTOR : CONTROL_SELECTOR;
    if (action.type === 'reload') await app.relaunch();
    else await page.evaluate(activateControl, { ...action, selector });
  }
  await app.relaunch();

  await expect(page.getByText('couldn’t be opened')).toHaveCount(0);
  expect(await page.evaluate(() => localStorage.getItem('dotglow:acknowledgedKeys:0'))).toBeNull();
});
