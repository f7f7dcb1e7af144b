import { screen } from '@testing-library/react-native';
import { applyAt, createTestMatch, playPoints } from '../../libs/scoring/matchBuilders';
import {
  advanceTime,
  enterText,
  pressButton,
  selectOption,
  suspendApp,
  toggleSwitch
} from '../../support/app';
import { playPeriods } from '../../support/sampleMatches';
import {
  getScores,
  openScoreboard,
  reopenScoreboard,
  resumeMatch,
  startSport,
  tapPoints
} from './scoreboardDriver';

describe('basketball', () => {
  test('acceptance check 4: basketball scoring', async () => {
    await resumeMatch(playPoints('AA', createTestMatch('basketball')));

    await pressButton('+3 for Home');
    expect(getScores()).toEqual(['Home: 5', 'Away: 0']);
    await pressButton('Undo');

    expect(getScores()).toEqual(['Home: 2', 'Away: 0']);
  });

  test('acceptance check 5: basketball period end', async () => {
    await startSport('Basketball');
    await pressButton('Clock 12:00');
    await enterText('Minutes', '0');
    await enterText('Seconds', '5');
    await pressButton('Save');

    await pressButton('Start clock');
    await advanceTime(6000);

    expect(screen.getByLabelText('Clock 00:00')).toBeOnTheScreen();
    expect(screen.getByText('End of Q1')).toBeOnTheScreen();
  });

  test('ends a quarter that ran out while the app was closed', async () => {
    const services = await startSport('Basketball');
    await pressButton('Start clock');

    await reopenScoreboard(services, 13 * 60_000);
    await pressButton('Resume');

    expect(screen.getByText('End of Q1')).toBeOnTheScreen();
  });

  test('counts a foul for one team', async () => {
    await startSport('Basketball');

    await pressButton('0 Fouls for Away');

    expect(screen.getByRole('button', { name: '1 Foul for Away' })).toBeOnTheScreen();
  });

  test('counts a timeout that is tapped courtside', async () => {
    await startSport('Basketball');

    await pressButton('Full screen');
    await pressButton('0 Timeouts for Home');

    expect(screen.getByRole('button', { name: '1 Timeout for Home' })).toBeOnTheScreen();
  });

  test.each([
    ['Overtime', 'Clock 05:00'],
    ['Draw', 'DRAW']
  ])('offers "%s" after a tied fourth quarter', async (buttonName, expectedLabel) => {
    await resumeMatch(applyAt(playPeriods(createTestMatch('basketball'), 4, 0), 0, 'endPeriod'));

    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('soccer', () => {
  test('shows injury time after a half in the background', async () => {
    await startSport('Soccer');

    await pressButton('Start clock');
    await suspendApp(46.5 * 60_000);

    expect(screen.getByText('+2')).toBeOnTheScreen();
  });

  test('starts the second half at 45:00', async () => {
    await startSport('Soccer');

    await pressButton('End half');
    await pressButton('Second half');

    expect(screen.getByLabelText('Clock 45:00')).toBeOnTheScreen();
  });
});

describe('rally sports', () => {
  test.each([
    ['volleyball', 24, 'Set point · Away'],
    ['tableTennis', 10, 'Game point · Away'],
    ['badminton', 20, 'Game point · Away']
  ])('%s labels the point after %i-all', async (sport, pointCount, expectedLabel) => {
    await resumeMatch(playPoints('AB'.repeat(pointCount), createTestMatch(sport)));

    await tapPoints('B');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('general', () => {
  test('subtracts down to 0 and no further', async () => {
    await resumeMatch(playPoints('A', createTestMatch('general')));

    await pressButton('−1 for Home');
    await pressButton('−1 for Home');

    expect(getScores()).toEqual(['Home: 0', 'Away: 0']);
  });

  test('counts up on its optional clock', async () => {
    await openScoreboard();
    await selectOption('General');
    await toggleSwitch('Show a clock');
    await pressButton('Start match');

    await pressButton('Start clock');
    await advanceTime(3000);

    expect(screen.getByLabelText('Clock 00:03')).toBeOnTheScreen();
  });
});
