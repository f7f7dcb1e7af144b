export async function openScoreboard(app, storedMatches = []) {
  await app.launch({ match: storedMatches });
  await app.openTab('Scoreboard');
}

export async function resumeMatch(app, match) {
  await openScoreboard(app, [match]);
  await app.getText('Resume').click();
}
