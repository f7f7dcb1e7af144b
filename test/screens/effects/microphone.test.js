import { act, screen } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  selectOption,
  sendAppToBackground,
  suspendApp
} from '../../support/app';
import { getEffectLabel, openEffects, startEffect, tapEffect } from './effectDriver';

const DENIED = { status: 'denied', canAskAgain: false };
const GRANTED = { status: 'granted', canAskAgain: true };

test('acceptance check 9: microphone denied', async () => {
  await openEffects({ permission: DENIED });

  await selectOption('Beat flash');
  expect(screen.getByText('Microphone needed')).toBeVisible();

  await startEffect('solid');
  expect(getEffectLabel()).toBe('Solid effect');
});

describe('permission', () => {
  test('is not requested by selecting an effect', async () => {
    const { microphone } = await openEffects();
    await selectOption('Volume wave');

    expect(microphone.requestPermission).not.toHaveBeenCalled();
  });

  test('refused at the prompt starts nothing', async () => {
    await openEffects({ promptResult: DENIED });
    await startEffect('volumeWave');

    expect(getEffectLabel()).toBeNull();
  });

  test('refused at the prompt shows a notice', async () => {
    await openEffects({ promptResult: DENIED });
    await startEffect('volumeWave');

    expect(screen.getByText('Microphone needed')).toBeVisible();
  });

  test('denied links to the system settings', async () => {
    const { links } = await openEffects({ permission: DENIED });
    await selectOption('Volume wave');
    await pressButton('Open settings');

    expect(links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('granted in the system settings applies on return', async () => {
    const { microphone } = await openEffects({ permission: DENIED });
    await selectOption('Beat flash');
    microphone.permission = GRANTED;
    await suspendApp(5000);
    await pressButton('Start beat flash');

    expect(getEffectLabel()).toBe('Beat flash effect');
  });

  test('can be requested again while the system allows it', async () => {
    await openEffects({ permission: { status: 'denied', canAskAgain: true } });
    await selectOption('Volume wave');
    await pressButton('Try again');

    expect(getEffectLabel()).toBe('Volume wave effect');
  });
});

describe('the microphone', () => {
  test.each([
    ['beatFlash', true],
    ['volumeWave', true],
    ['party', false]
  ])('during %s is on: %s', async (effect, expected) => {
    const { microphone } = await openEffects();
    await startEffect(effect);

    expect(microphone.isRecording()).toBe(expected);
  });

  test.each([
    ['on exit', 'volumeWave', () => pressButton('Exit full screen')],
    ['in the background', 'volumeWave', sendAppToBackground],
    ['while paused', 'beatFlash', tapEffect]
  ])('stops %s', async (_description, effect, interruptEffect) => {
    const { microphone } = await openEffects();
    await startEffect(effect);
    await interruptEffect();

    expect(microphone.isRecording()).toBe(false);
  });

  test('starts again when volume wave returns from the background', async () => {
    const { microphone } = await openEffects();
    await startEffect('volumeWave');
    await suspendApp(5000);

    expect(microphone.isRecording()).toBe(true);
  });

  test('has its leftover recordings deleted at launch', async () => {
    const { microphone } = await launchApp();

    expect(microphone.deleteRecordings).toHaveBeenCalledTimes(1);
  });
});

describe('a microphone failure', () => {
  let microphone;

  beforeEach(async () => {
    ({ microphone } = await openEffects());
    await startEffect('volumeWave');
    await act(async () => microphone.emitError(new Error('Failed to prepare recorder')));
  });

  test('shows a message', () => {
    expect(screen.getByText('Can’t use the microphone')).toBeVisible();
  });

  test('releases the microphone', () => {
    expect(microphone.isRecording()).toBe(false);
  });

  test('can be retried', async () => {
    await pressButton('Try again');

    expect(microphone.isRecording()).toBe(true);
  });
});
