import { act, screen } from '@testing-library/react-native';
import { createFakeLinks } from '../../fakeLinks';
import { createFakeServices } from '../../fakeServices';
import { advanceTime, enterText, launchApp, pressButton, queryExitButton } from '../../support/app';
import { createSign } from '../../support/signs';
import { readStoredValues } from '../../support/storedRecords';

const THREE_SIGNS = [
  createSign({ id: 'a', lines: ['OLD'], updatedAt: '2027-01-01T00:00:00.000Z' }),
  createSign({ id: 'b', lines: ['NEW'], updatedAt: '2027-01-03T00:00:00.000Z' }),
  createSign({ id: 'c', lines: ['MID'], updatedAt: '2027-01-02T00:00:00.000Z' })
];

async function openLink(services, path) {
  await act(async () => services.links.emitUrl(`dotglow://${path}`));
  await advanceTime(0);
  return services;
}

function launchWithLink(path, storedValues) {
  const links = createFakeLinks(`dotglow://${path}`);
  return launchApp({ ...createFakeServices(storedValues), links });
}

async function launchThenOpenLink(path, storedValues) {
  return openLink(await launchApp(createFakeServices(storedValues)), path);
}

describe.each([
  ['a cold start', launchWithLink],
  ['a warm start', launchThenOpenLink]
])('on %s', (_startType, startWithLink) => {
  test('sign/new opens the editor', async () => {
    await startWithLink('sign/new');

    expect(screen.getByText('0/500')).toBeOnTheScreen();
  });

  test('sign/play plays the sign that was edited last', async () => {
    await startWithLink('sign/play', { sign: THREE_SIGNS });

    expect(screen.getByRole('img')).toHaveAccessibleName('NEW');
  });

  test('sign/show plays the text', async () => {
    await startWithLink('sign/show?text=50% off & more');

    expect(screen.getByRole('img')).toHaveAccessibleName('50% off & more');
  });

  test('match/basketball opens a live match', async () => {
    await startWithLink('match/basketball');

    expect(screen.getByText('Q1')).toBeOnTheScreen();
  });

  test('countdown runs for the given length', async () => {
    await startWithLink('countdown?seconds=2');

    await advanceTime(2000);

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  });

  test('stopwatch starts the stopwatch', async () => {
    await startWithLink('stopwatch');

    expect(screen.getByRole('button', { name: 'Lap' })).toBeOnTheScreen();
  });

  test('effect/candle starts the effect', async () => {
    await startWithLink('effect/candle');

    expect(queryExitButton()).toBeOnTheScreen();
  });

  test('an invalid link gets a message', async () => {
    await startWithLink('match/golf');

    expect(screen.getByText(/sport isn’t on the Scoreboard tab/)).toBeOnTheScreen();
  });
});

test('sign/play says when there is no sign', async () => {
  await launchWithLink('sign/play');

  expect(screen.getByText(/no sign to play yet/)).toBeOnTheScreen();
});

test('sign/show saves nothing', async () => {
  await launchWithLink('sign/show?text=TAXI');

  await pressButton('Exit full screen');

  expect(screen.getByText('No signs yet')).toBeOnTheScreen();
});

test('sign/new opens the Pro screen at the free limit', async () => {
  await launchWithLink('sign/new', { sign: THREE_SIGNS });

  expect(screen.getByRole('heading', { name: 'Dotglow Pro' })).toBeOnTheScreen();
});

test.each([
  ['strobe', 'Strobe'],
  ['volume-wave', 'Volume wave']
])('effect/%s selects the effect without starting it', async (effect, expectedLabel) => {
  await launchWithLink(`effect/${effect}`);

  expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
  expect(queryExitButton()).toBeNull();
});

test('sign/play plays text that is still within the autosave delay', async () => {
  const services = await launchWithLink('sign/new');
  await enterText('Message', 'TAXI');

  await openLink(services, 'sign/play');

  expect(screen.getByRole('img')).toHaveAccessibleName('TAXI');
  expect(queryExitButton()).toBeOnTheScreen();
});

test('sign/show closes a running strobe', async () => {
  const services = await launchWithLink('effect/strobe');
  await pressButton('Start strobe');
  await advanceTime(100);

  await openLink(services, 'sign/show?text=HI');
  await advanceTime(100);
  await pressButton('Exit full screen');

  expect(screen.getByText('No signs yet')).toBeOnTheScreen();
});

test('a link closes an open sheet', async () => {
  const services = await launchApp(createFakeServices({ sign: [createSign()] }));
  await pressButton(/^More/);

  await openLink(services, 'match/tennis');

  expect(screen.queryByText('Rename', { includeHiddenElements: true })).toBeNull();
});

test('a link leaves over-limit text stored', async () => {
  const services = await launchWithLink('sign/new');
  await enterText('Message', 'A'.repeat(501));

  await openLink(services, 'stopwatch');

  expect(screen.getByRole('button', { name: 'Lap' })).toBeOnTheScreen();
  expect(readStoredValues(services.storage, 'signDraft')[0].text).toHaveLength(501);
});

describe('with a basketball match in progress', () => {
  async function startBasketballMatch() {
    const services = await launchWithLink('match/basketball');
    await pressButton('Start clock');
    return services;
  }

  test('match/basketball resumes it', async () => {
    await openLink(await startBasketballMatch(), 'match/basketball');

    expect(screen.getByRole('button', { name: 'Pause clock' })).toBeOnTheScreen();
  });

  test('match/tennis keeps it when the user declines', async () => {
    const services = await startBasketballMatch();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await openLink(services, 'match/tennis');

    expect(readStoredValues(services.storage, 'match')).toMatchObject([
      { sport: 'basketball', status: 'live' }
    ]);
  });
});

test.each([
  ['keeps', false, 300000],
  ['replaces', true, 60000]
])('countdown %s a running one when the answer is %s', async (_outcome, answer, expectedMs) => {
  const services = await launchWithLink('countdown?minutes=5');
  services.dialogs.requestConfirmation.mockResolvedValue(answer);

  await openLink(services, 'countdown?minutes=1');

  expect(readStoredValues(services.storage, 'timer')[0].countdownTotalMs).toBe(expectedMs);
});

test('stopwatch leaves a running stopwatch unchanged', async () => {
  const services = await launchWithLink('stopwatch');
  await advanceTime(1000);

  await openLink(services, 'stopwatch');
  await pressButton('Stop');

  expect(readStoredValues(services.storage, 'timer')[0].stopwatchElapsedMs).toBe(1000);
});
