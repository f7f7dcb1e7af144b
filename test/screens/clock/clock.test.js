import { screen } from '@testing-library/react-native';
import { INITIAL_TIMER } from '../../../libs/time/timerState';
import { createFakeServices } from '../../fakeServices';
import {
  advanceTime,
  openTab,
  pressButton,
  pressButtons,
  relaunchApp,
  resizeWindow,
  selectOption,
  shakeDevice,
  suspendApp
} from '../../support/app';
import { WINDOW_SIZES } from '../../support/device';
import { getReading, launchOnSegment, selectSegment } from './clockDriver';

describe('the clock', () => {
  test('shows midnight as 12:00 AM of the next day', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 23, 59, 59));
    await launchOnSegment('Clock');

    await advanceTime(1000);

    expect(getReading()).toBe('12:00 AM');
    expect(screen.getByText('Sunday 10 January')).toBeOnTheScreen();
  });

  test('keeps the 24-hour format after a relaunch', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 21, 41));
    const services = await launchOnSegment('Clock');

    await selectOption('24-hour');
    await relaunchApp(services);
    await openTab('Clock');

    expect(getReading()).toBe('21:41');
  });
});

describe('the full-screen view', () => {
  test.each([
    ['Clock', 'Orange'],
    ['Countdown', 'Yellow'],
    ['Stopwatch', 'Cyan']
  ])('of %s turns %s on a shake', async (segment, expectedColor) => {
    const services = await launchOnSegment(segment);
    await pressButton('Full screen');

    await shakeDevice(services);
    await pressButton('Exit full screen');
    await resizeWindow(WINDOW_SIZES.tablet);

    expect(screen.getByRole('radio', { name: expectedColor })).toBeChecked();
  });

  test('of the stopwatch shows the latest lap', async () => {
    await launchOnSegment('Stopwatch');
    await pressButtons('Full screen', 'Start');

    await advanceTime(1500);
    await pressButton('Lap');

    expect(screen.getByText('Lap 1 · 00:01.50')).toBeOnTheScreen();
  });
});

describe('the stopwatch', () => {
  test('acceptance check 8: stopwatch in background', async () => {
    await launchOnSegment('Stopwatch');
    await pressButton('Start');
    await advanceTime(10000);

    await suspendApp(60000);

    expect(getReading()).toBe('01:10.00');
  });

  test('keeps running while the app is closed', async () => {
    const services = await launchOnSegment('Stopwatch');
    await pressButton('Start');

    await relaunchApp(services, 3600000);
    await openTab('Clock');

    expect(getReading()).toBe('1:00:00.00');
  });

  test('keeps running behind another segment', async () => {
    await launchOnSegment('Stopwatch');
    await pressButton('Start');

    await selectSegment('Clock');
    await advanceTime(3000);
    await selectSegment('Stopwatch');

    expect(getReading()).toBe('00:03.00');
  });

  test('continues after the device clock is set back', async () => {
    await launchOnSegment('Stopwatch');
    await pressButton('Start');
    await advanceTime(3000);

    await suspendApp(-3600000);
    await advanceTime(3000);

    expect(getReading()).toBe('00:06.00');
  });

  test('holds its reading when stopped', async () => {
    await launchOnSegment('Stopwatch');
    await pressButton('Start');
    await advanceTime(1250);

    await pressButton('Stop');
    await advanceTime(1000);

    expect(getReading()).toBe('00:01.25');
  });
});

describe('the lap list', () => {
  function launchWithLaps(laps) {
    const timer = { ...INITIAL_TIMER, stopwatchElapsedMs: 2000000, laps };
    return launchOnSegment('Stopwatch', createFakeServices({ timer }));
  }

  test('names the fastest and the slowest lap', async () => {
    await launchWithLaps([20050, 22350, 18900]);

    const titles = screen
      .getAllByText(/^(Lap \d|Fastest|Slowest)$/)
      .map(({ props }) => props.children);

    expect(titles).toEqual(['Lap 4', 'Lap 3', 'Fastest', 'Lap 2', 'Slowest', 'Lap 1']);
  });

  test('mounts only the first rows of 1,000 laps', async () => {
    await launchWithLaps(new Array(1000).fill(1000));

    expect(screen.getAllByText(/^Lap \d+$/)).toHaveLength(11);
  });

  test('is cleared by Reset', async () => {
    await launchWithLaps([20050]);

    await pressButton('Reset');

    expect(screen.getByText('No laps yet')).toBeOnTheScreen();
  });
});
