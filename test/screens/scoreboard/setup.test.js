import { screen } from '@testing-library/react-native';
import { playPoints, SET_TO_B } from '../../libs/scoring/matchBuilders';
import { enterText, pressButton, selectOption } from '../../support/app';
import { openScoreboard, reopenScoreboard, resumeMatch } from './scoreboardDriver';

describe('setup', () => {
  test('starts a tennis match in one tap', async () => {
    await openScoreboard();

    await pressButton('Start match');

    expect(screen.getByText('Home to serve')).toBeOnTheScreen();
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(21), 'Use 20 characters or fewer.'],
    ['home', 'Give each side a different name.']
  ])('does not start with the name "%s"', async (name, expectedMessage) => {
    await openScoreboard();

    await enterText('Second side’s name', name);
    await pressButton('Start match');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('remembers a custom format after a relaunch', async () => {
    const services = await openScoreboard();
    await pressButton('Standard');
    await selectOption('Sets to 4');
    await selectOption('Tiebreak at 3–3');

    await reopenScoreboard(services);

    expect(screen.getByText('Best of 3 sets to 4, tiebreak at 3–3')).toBeOnTheScreen();
  });

  test('gives the first serve to the winner of the toss', async () => {
    await openScoreboard();

    await pressButton('Toss a coin');
    const [winnerName] = screen.getByText(/won the toss$/).props.children.split(' ');
    await pressButton('Start match');

    expect(screen.getByText(`${winnerName} to serve`)).toBeOnTheScreen();
  });

  test('keeps the match in progress when replacing it is cancelled', async () => {
    const { dialogs } = await openScoreboard([playPoints('AAAA')]);
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Start match');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('keep the partial score of a match that is ended early', async () => {
    await resumeMatch(playPoints('AAAAB'));

    await pressButton('Match options');
    await pressButton('End match early');

    expect(screen.getByText('Home v Away 1-0 (0-15), ended early')).toBeOnTheScreen();
  });

  test('are empty after the last one is deleted', async () => {
    await openScoreboard([playPoints(SET_TO_B + SET_TO_B)]);

    await pressButton('Results');
    await pressButton('Delete Away def. Home 6-0 6-0');

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });
});
