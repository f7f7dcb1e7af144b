import { screen } from '@testing-library/react-native';
import {
  createTestMatch,
  HOME,
  playPoints,
  SET_TO_A,
  SIX_ALL,
  WHOLE_MATCH
} from '../../libs/scoring/matchBuilders';
import {
  advanceTime,
  pressButton,
  pressButtonRapidly,
  pressElement,
  resizeWindow,
  selectOption
} from '../../support/app';
import { WINDOW_SIZES } from '../../support/device';
import {
  getScores,
  reopenScoreboard,
  resumeMatch,
  startSport,
  tapPoints
} from './scoreboardDriver';

const AT_MATCH_POINT = playPoints(WHOLE_MATCH.slice(1));

describe('scoring', () => {
  test('acceptance check 6: tennis deuce', async () => {
    await resumeMatch(playPoints('AAABBB'));

    await tapPoints('A');
    expect(screen.getByText('Advantage Home')).toBeOnTheScreen();
    await tapPoints('B');

    expect(screen.getByText('Deuce')).toBeOnTheScreen();
  });

  test('acceptance check 7: tennis tiebreak', async () => {
    await resumeMatch(playPoints(SIX_ALL));

    await tapPoints('B');

    expect(screen.getByText('Tiebreak')).toBeOnTheScreen();
    expect(getScores()).toEqual(['Home: 0', 'Away: 1']);
  });

  test('counts each of three taps that arrive before a render', async () => {
    await startSport('Tennis');

    await pressButtonRapidly('Point for Home', 3);

    expect(getScores()).toEqual(['Home: 40', 'Away: 0']);
  });

  test('scores for the team that is shown first after a side swap', async () => {
    await resumeMatch(playPoints('AA'));

    await pressButton('Swap');
    await pressElement(screen.getAllByRole('button', { name: /^Point for/ })[0]);

    expect(getScores()).toEqual(['Away: 15', 'Home: 30']);
  });

  test('undoes a point after a relaunch', async () => {
    const services = await startSport('Tennis');
    await tapPoints('AB');

    await reopenScoreboard(services);
    await pressButton('Resume');
    await pressButton('Undo');

    expect(getScores()).toEqual(['Home: 15', 'Away: 0']);
  });

  test.each(['phoneLandscape', 'tablet'])('keeps the score in a %s window', async (sizeName) => {
    await resumeMatch(playPoints('ABB'));

    await resizeWindow(WINDOW_SIZES[sizeName]);

    expect(getScores()).toEqual(['Home: 15', 'Away: 30']);
  });

  test('keeps a point that was tapped courtside', async () => {
    await startSport('Tennis');

    await pressButton('Full screen');
    await tapPoints('B');
    await pressButton('Exit full screen');

    expect(getScores()).toEqual(['Home: 0', 'Away: 15']);
  });

  test.each([
    ['resets the score when confirmed', true, 'Home: 0'],
    ['keeps the score when a reset is cancelled', false, 'Home: 30']
  ])('%s', async (_description, isConfirmed, expectedScore) => {
    const { dialogs } = await resumeMatch(playPoints('AA'));
    dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressButton('Match options');
    await pressButton('Reset match');

    expect(getScores()).toContain(expectedScore);
  });
});

describe('on court', () => {
  test('announces a game in LED dots', async () => {
    await resumeMatch(playPoints('AAA'));

    await tapPoints('A');

    expect(screen.getByLabelText('GAME HOME')).toBeOnTheScreen();
  });

  test('prompts to change ends after the first game', async () => {
    await resumeMatch(playPoints('AAA'));

    await tapPoints('A');

    expect(screen.getByText('Change ends · Away to serve')).toBeOnTheScreen();
  });

  test('does not announce a game again after an undo', async () => {
    await resumeMatch(playPoints('AAAAB'));

    await pressButton('Undo');

    expect(screen.queryByLabelText('GAME HOME')).toBeNull();
  });

  test('speaks the score only once calls are turned on', async () => {
    const { speech } = await startSport('Tennis');

    await tapPoints('B');
    await pressButton('Call the score aloud');
    await tapPoints('B');

    expect(speech.speakText.mock.calls).toEqual([['love thirty', 'en-GB']]);
  });

  test('shows the time since the first point', async () => {
    await startSport('Tennis');

    await tapPoints('A');
    await advanceTime(60_000);

    expect(screen.getByText('· 0:01')).toBeOnTheScreen();
  });

  test('keeps the screen on', async () => {
    const { display } = await startSport('Tennis');

    expect(display.getState().hasWakeLock).toBe(true);
  });

  test('lets a doubles team change its serving order', async () => {
    const doubles = createTestMatch('tennis', {
      teamA: { ...HOME, players: ['Left', 'Right'] },
      firstServer: 'B'
    });
    await resumeMatch(playPoints('BBBB', doubles));

    await pressButton('Match options');
    await pressButton('Change serving order for Home');

    expect(screen.getByText('Change ends · Right to serve')).toBeOnTheScreen();
  });

  test('shows the statistics of one set', async () => {
    await resumeMatch(playPoints(`${SET_TO_A}BBA`));

    await pressButton('Stats');
    await selectOption('Set 2');

    expect(screen.getByLabelText('Points won, Home: 1, Away: 2')).toBeOnTheScreen();
  });
});

describe('after match point', () => {
  async function winMatch() {
    const services = await resumeMatch(AT_MATCH_POINT);
    await tapPoints('A');
    return services;
  }

  test('shows the winner courtside', async () => {
    await resumeMatch(AT_MATCH_POINT);

    await pressButton('Full screen');
    await tapPoints('A');

    expect(screen.getByLabelText('HOME WINS')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
  });

  test('shares the result as text', async () => {
    const { sharing } = await winMatch();

    await pressButton('Share result');

    expect(sharing.shareText).toHaveBeenCalledWith('Home def. Away 6-0 6-0');
  });

  test.each(['Rematch', 'Undo'])('ignores %s in the first second', async (buttonName) => {
    await winMatch();

    await pressButton(buttonName);

    expect(screen.getByText('Match summary')).toBeOnTheScreen();
  });

  test('starts a rematch', async () => {
    await winMatch();

    await advanceTime(1000);
    await pressButton('Rematch');

    expect(getScores()).toEqual(['Home: 0', 'Away: 0']);
  });

  test('undoes the last point from the summary after a relaunch', async () => {
    await reopenScoreboard(await winMatch());

    await pressButton('Results');
    await pressButton('Tennis');
    await pressButton('Undo');

    expect(screen.getByText('3 match points · Home')).toBeOnTheScreen();
  });

  test('tracks the finish without the names', async () => {
    const { analytics } = await winMatch();

    expect(analytics.events.at(-1)).toEqual({
      name: 'match_finished',
      props: { sport: 'tennis', endedEarly: false, installId: expect.any(String) }
    });
  });
});
