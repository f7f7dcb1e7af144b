import axe from 'axe-core';
import { test as appTest, expect } from '../../test/e2e/support/fixtures';

const TRANSITION_DURATION_MS = 400;
// Still pictures are rendered one per frame.
const SETTLING_FRAME_COUNT = 16;
const SCANNED_DEVICE = 'phone';

function waitForFrames(page, frameCount) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    // Hidden elements are decorative, such as unlit segments. Phones scroll without a keyboard.
    window.axe.run(
      { exclude: ['[aria-hidden="true"]'] },
      { rules: { 'scrollable-region-focusable': { enabled: false } } }
    )
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Adds `captureScreen(name)`, which writes screenshots/<device>/<name>.png and, on the phone,
 * scans the same state for accessibility violations.
 */
export const test = appTest.extend({
  safeAreaInsets: [{}, { option: true }],

  async captureScreen({ page, safeAreaInsets }, provideFixture, { project }) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await provideFixture(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await waitForFrames(page, SETTLING_FRAME_COUNT);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      if (project.name === SCANNED_DEVICE) {
        expect.soft(await findSeriousViolations(page), name).toEqual([]);
      }
    });
  }
});
