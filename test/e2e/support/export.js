import { createSign, matchSignCard } from '../../support/signs';
import { launchAsPro } from './pro';

/** Launches the app with one sign of the given `style`, and opens its Export screen. */
export async function openExport(app, { style, isPro = false } = {}) {
  const storedValues = { sign: [createSign(style)] };
  await (isPro ? launchAsPro(app, storedValues) : app.launch(storedValues));
  await app.pressButton(matchSignCard('Go team'));
  await app.pressButton('Export');
}

export async function createFile(app, format) {
  await app.pressButton(`Create ${format}`);
  await app.getText(`Your ${format} is ready`).waitFor();
}
