import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  openTab,
  pressButton,
  pressButtons,
  relaunchApp,
  resizeWindow,
  sendAppToBackground,
  suspendApp
} from '../../support/app';
import { WINDOW_SIZES } from '../../support/device';
import { getReading, launchOnSegment } from './clockDriver';

const FINISHED_MESSAGE = 'Time’s up. Your countdown has finished.';
const DENIED_MESSAGE = 'Notifications are off, so no alert will come if you leave Dotglow.';

let services;
let notifications;

beforeEach(async () => {
  services = await launchOnSegment('Countdown');
  ({ notifications } = services);
});

/** Returns the local 'hh:mm:ss' of the scheduled notification. Tests begin at 12:00:00. */
function getScheduledTime() {
  return new Date(notifications.scheduledNotification.timeMs).toTimeString().slice(0, 8);
}

describe('the keypad', () => {
  test('starts 90 minutes as an hour and a half', async () => {
    await pressButtons('9', '0', '00', 'Start');

    expect(getReading()).toBe('1:30:00');
  });

  test('refuses an entry above 23:59:59', async () => {
    await pressButtons('2', '3', '6', '0', '00');

    expect(screen.getByText('Enter 23:59:59 or less')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('refuses an empty entry', async () => {
    await pressButton('Clear');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('deletes the last digit', async () => {
    await pressButtons('4', '5', 'Delete last digit');

    expect(getReading()).toBe('00:00:04');
  });

  test('continues an entry after the layout changes', async () => {
    await pressButtons('1', '2');
    await resizeWindow(WINDOW_SIZES.tablet);

    await pressButton('3');

    expect(getReading()).toBe('00:01:23');
  });

  test('fills in a preset', async () => {
    await pressButton('30 min');

    expect(getReading()).toBe('00:30:00');
  });
});

test('the countdown keeps running while the app is closed', async () => {
  await pressButtons('10 min', 'Start');

  await relaunchApp(services, 90000);
  await openTab('Clock');

  expect(getReading()).toBe('08:30');
});

test('the full-screen view, which has no keypad, does not offer Clear', async () => {
  await pressButtons('Start', 'Full screen', 'Reset');

  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});

describe('the end', () => {
  beforeEach(() => pressButtons('2', 'Start'));

  test('shows "Time’s up" once', async () => {
    await advanceTime(2000);

    expect(screen.getAllByText(/Time’s up/)).toHaveLength(1);
  });

  test('plays one haptic', async () => {
    await advanceTime(2000);

    expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
  });

  test('is announced on another tab', async () => {
    await openTab('Settings');

    await advanceTime(2000);

    expect(screen.getByText(FINISHED_MESSAGE)).toBeOnTheScreen();
  });

  test('is announced at launch if it passed while the app was closed', async () => {
    await relaunchApp(services, 60000);

    expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
  });

  test('is not announced again after a relaunch', async () => {
    await advanceTime(2000);

    await relaunchApp(services);

    expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
  });

  test('offers to repeat the countdown', async () => {
    await advanceTime(2000);

    await pressButton('Repeat');
    await advanceTime(1000);

    expect(getReading()).toBe('00:01');
  });

  test('leaves no late notification once the user has seen it', async () => {
    await advanceTime(2000);

    await sendAppToBackground();

    expect(notifications.scheduledNotification).toBeNull();
  });
});

describe('the notification', () => {
  test('is scheduled for the first whole second at or after the end', async () => {
    await advanceTime(400);

    await pressButton('Start');

    expect(getScheduledTime()).toBe('12:05:01');
  });

  test.each(['Pause', 'Reset'])('is cancelled by %s', async (buttonName) => {
    await pressButtons('Start', buttonName);

    expect(notifications.scheduledNotification).toBeNull();
  });

  test('is scheduled again by Resume', async () => {
    await pressButtons('Start', 'Pause');
    await suspendApp(60000);

    await pressButton('Resume');

    expect(getScheduledTime()).toBe('12:06:00');
  });

  test.each(['Pause', 'Reset'])(
    'is not scheduled after %s during the permission prompt',
    async (buttonName) => {
      let answerPrompt;
      notifications.requestPermission = () => new Promise((resolve) => (answerPrompt = resolve));
      await pressButtons('Start', buttonName);

      await act(async () => answerPrompt(true));

      expect(notifications.scheduledNotification).toBeNull();
    }
  );

  test('reports a failure to schedule it', async () => {
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('rejected'));

    await pressButton('Start');

    expect(screen.getByText(/^The alert couldn’t be set/)).toBeOnTheScreen();
  });
});

describe('with notifications denied', () => {
  beforeEach(() => {
    notifications.isAllowed = false;
    return pressButton('Start');
  });

  test('the countdown runs', async () => {
    await advanceTime(1000);

    expect(getReading()).toBe('04:59');
  });

  test('a notice says that no alert will come', async () => {
    await advanceTime(1000);

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('allowing them in the system settings schedules the alert', async () => {
    notifications.isAllowed = true;

    await suspendApp(10000);

    expect(getScheduledTime()).toBe('12:05:00');
  });

  test('allowing them in the system settings removes the notice', async () => {
    notifications.isAllowed = true;

    await suspendApp(10000);

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });
});

describe('where exact alarms need permission', () => {
  beforeEach(() => {
    notifications.needsExactAlarmPermission = true;
    return pressButton('Start');
  });

  test('a notice leads to the setting', async () => {
    jest.spyOn(notifications, 'openExactAlarmSettings');

    await pressButton('Open settings');

    expect(notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('a link replaces the notice once the setting has been opened', async () => {
    await pressButton('Open settings');

    expect(screen.getAllByText(/Alarms & reminders/).map(({ props }) => props.children)).toEqual([
      'Alarms & reminders'
    ]);
  });

  test('returning to the app schedules the alert again', async () => {
    await sendAppToBackground();
    notifications.scheduledNotification = null;

    await suspendApp(10000);

    expect(getScheduledTime()).toBe('12:05:00');
  });
});
