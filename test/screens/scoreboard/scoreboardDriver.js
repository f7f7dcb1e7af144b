import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakeServices';
import { launchApp, openTab, pressButton, relaunchApp, selectOption } from '../../support/app';

const TEAM_NAMES = { A: 'Home', B: 'Away' };

export async function openScoreboard(storedMatches = []) {
  const services = await launchApp(createFakeServices({ match: storedMatches }));
  await openTab('Scoreboard');
  return services;
}

export async function reopenScoreboard(services, closedDurationMs) {
  await relaunchApp(services, closedDurationMs);
  await openTab('Scoreboard');
}

export async function startSport(sportName) {
  const services = await openScoreboard();
  await selectOption(sportName);
  await pressButton('Start match');
  return services;
}

export async function resumeMatch(match) {
  const services = await openScoreboard([match]);
  await pressButton('Resume');
  return services;
}

/** Taps one point per letter of `points`: 'AAB'. */
export async function tapPoints(points) {
  for (const team of points) await pressButton(`Point for ${TEAM_NAMES[team]}`);
}

/** Returns the labels of the large digits in screen order: ['Home: 15', 'Away: 0']. */
export function getScores() {
  return screen.getAllByLabelText(/^(Home|Away): /).map(({ props }) => props['aria-label']);
}
