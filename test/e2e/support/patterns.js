import { createSign, matchSignCard } from '../../support/signs';
import { launchAsPro } from './pro';

/** Launches the app with `patterns`, opens the sign "Go team" and then its drawings. */
export async function launchOnLibrary(app, { patterns = [], isPro = true } = {}) {
  const storedValues = { sign: [createSign({ holdStill: true })], pattern: patterns };
  await (isPro ? launchAsPro(app, storedValues) : app.launch(storedValues));
  await app.pressButton(matchSignCard('Go team'));
  await app.pressButton('Draw');
}

/** Drags across the editor's grid. Each point is `[x, y]` as fractions of the grid's box. */
export async function drawStroke(page, points, { steps = 1 } = {}) {
  const box = await page.getByRole('slider', { name: /^Grid of/ }).boundingBox();
  const [start, ...path] = points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of path) await page.mouse.move(...point, { steps });
  await page.mouse.up();
}
