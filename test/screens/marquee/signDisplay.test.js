import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  moveSlider,
  pressButton,
  queryExitButton,
  shakeDevice
} from '../../support/app';
import { createSign } from '../../support/signs';
import { getPanelProps, launchAndPress, readStoredSigns } from './signDriver';

const playSign = (signOverrides) => launchAndPress('Play Go team', signOverrides);

test('acceptance check 3: play and shake', async () => {
  const services = await playSign();
  expect(
    screen.UNSAFE_queryAllByProps({ screenOrientation: 'landscape', statusBarHidden: true })
  ).not.toHaveLength(0);

  await shakeDevice(services);
  await shakeDevice(services);
  expect(getPanelProps().sign.color).toBe('#FF9500');

  await advanceTime(1000);
  await shakeDevice(services);
  expect(getPanelProps().sign.color).toBe('#FFE03B');
});

test('a shake and a speed change leave the saved sign unchanged', async () => {
  const services = await playSign();

  await shakeDevice(services);
  await moveSlider('Speed', 9);
  await pressButton('Exit full screen');

  expect(readStoredSigns(services)).toEqual([createSign()]);
});

test('the slider changes the speed', async () => {
  await playSign();

  await moveSlider('Speed', 9);

  expect(getPanelProps().sign.speed).toBe(9);
});

test('Pause stops the panel until Resume', async () => {
  await playSign();

  await pressButton('Pause');
  expect(getPanelProps().isPaused).toBe(true);
  await pressButton('Resume');
  expect(getPanelProps().isPaused).toBe(false);
});

test('a sign that is held still has no speed slider', async () => {
  await playSign({ holdStill: true });

  expect(screen.queryByLabelText('Speed')).toBeNull();
});

test('the play event carries no text or name', async () => {
  const { analytics } = await playSign();

  expect(analytics.events.at(-1)).toEqual({
    name: 'sign_played',
    props: { dotStyle: 'circle', installId: 'id-1' }
  });
});

describe('the touch lock', () => {
  async function lockDisplay() {
    await playSign();
    await pressButton('Lock touch');
    return screen.getByRole('button', { name: 'Hold to unlock' });
  }

  test('is not released by a tap', async () => {
    await lockDisplay();

    await pressButton('Hold to unlock');

    expect(queryExitButton()).toBeNull();
  });

  test('blocks a back action and shows how to unlock', async () => {
    await lockDisplay();
    await pressButton('Hide controls');

    fireEvent(screen.getByRole('button', { name: 'Show controls' }), 'accessibilityEscape');
    await advanceTime(0);

    expect(screen.getByText('Hold to unlock')).toBeOnTheScreen();
  });

  test.each(['longPress', 'accessibilityAction', 'accessibilityTap'])(
    'is released by %s',
    async (eventName) => {
      fireEvent(await lockDisplay(), eventName);
      await advanceTime(0);

      expect(queryExitButton()).toBeOnTheScreen();
    }
  );
});
