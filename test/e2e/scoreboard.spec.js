import { createTestMatch, expandGames, playPoints, SIX_ALL } from '../libs/scoring/matchBuilders';
import { expect, test } from './support/fixtures';
import { openScoreboard, resumeMatch } from './support/scoreboard';

function getPadBoxes(app) {
  return Promise.all(
    ['Home', 'Away'].map((name) => app.getControl('button', `Point for ${name}`).boundingBox())
  );
}

/** Taps one point per letter of `points`, at fixed positions and without waiting for a render. */
async function tapPoints({ app, page }, points) {
  const [homeBox, awayBox] = await getPadBoxes(app);
  for (const team of points) {
    const { x, y, width, height } = team === 'A' ? homeBox : awayBox;
    await page.mouse.click(x + width / 2, y + height / 2);
  }
}

test('acceptance check 4: basketball scoring', async ({ app }) => {
  await resumeMatch(app, playPoints('AA', createTestMatch('basketball')));

  await app.pressButton('+3 for Home');
  await expect(app.getControl('img', 'Home: 5')).toBeVisible();
  await app.pressButton('Undo');

  await expect(app.getControl('img', 'Home: 2')).toBeVisible();
});

test('acceptance check 5: basketball period end', async ({ app }) => {
  await openScoreboard(app);
  await app.selectOption('Basketball');
  await app.pressButton('Start match');
  await app.pressButton('Clock 12:00');
  await app.enterText('Minutes', '0');
  await app.enterText('Seconds', '5');
  await app.pressButton('Save');

  await app.pressButton('Start clock');

  await expect(app.getText('End of Q1')).toBeVisible();
  await expect(app.getControl('img', 'Clock 00:00')).toBeVisible();
});

test('acceptance check 6: tennis deuce', async ({ app }) => {
  await resumeMatch(app, playPoints('AAABBB'));

  await app.pressButton('Point for Home');
  await expect(app.getText('Advantage Home')).toBeVisible();
  await app.pressButton('Point for Away');

  await expect(app.getText('Deuce')).toBeVisible();
});

test('acceptance check 7: tennis tiebreak', async ({ app }) => {
  await resumeMatch(app, playPoints(SIX_ALL));

  await app.pressButton('Point for Away');

  await expect(app.getText('Tiebreak')).toBeVisible();
  await expect(app.getControl('img', 'Home: 0')).toBeVisible();
  await expect(app.getControl('img', 'Away: 1')).toBeVisible();
});

test('a three-set match survives a reload in its tiebreak', async ({ app, page }) => {
  await openScoreboard(app);
  await app.pressButton('Start match');
  await tapPoints({ app, page }, `${expandGames('ABABABABAA')}${SIX_ALL}ABABAB`);

  await app.relaunch();
  await app.openTab('Scoreboard');
  await app.getText('Resume').click();
  await tapPoints({ app, page }, `ABABBB${expandGames('AABAAAA')}`);

  await expect(app.getText('Home def. Away 6-4 6-7(5) 6-1')).toBeVisible();
});

test('the tap areas keep their bounds when the labels change', async ({ app, page }) => {
  await resumeMatch(app, playPoints(`${expandGames('BAAAAA')}AA`));
  const expectedBoxes = await getPadBoxes(app);

  for (const label of ['3 set points · Home', 'Change ends · Away to serve', 'Away to serve']) {
    await tapPoints({ app, page }, 'A');
    await expect(app.getText(label)).toBeVisible();
    expect(await getPadBoxes(app)).toEqual(expectedBoxes);
  }
});
