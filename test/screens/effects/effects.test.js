import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  moveSlider,
  openTab,
  pressButton,
  relaunchApp,
  resizeWindow,
  selectOption,
  suspendApp
} from '../../support/app';
import { WINDOW_SIZES } from '../../support/device';
import { getEffectLabel, openEffects, startEffect, tapEffect } from './effectDriver';

const STEP_INDEX_3_HZ = 13;
const STEP_INDEX_20_HZ = 23;
const STEP_INDEX_WHITE = 32;

function expectSliderText(label, text) {
  expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text });
}

async function startAt20Hz(name) {
  await selectOption(name);
  await moveSlider('Frequency', STEP_INDEX_20_HZ);
  await pressButton(/^Start /);
}

describe('sliders', () => {
  test('keep the selected effect and its values after a relaunch', async () => {
    const services = await openEffects();
    await selectOption('Beat flash');
    await moveSlider('Colour', STEP_INDEX_WHITE);
    await moveSlider('Frequency', 1);
    await moveSlider('Sensitivity', 85);

    await relaunchApp(services);
    await openTab('Effects');

    expectSliderText('Colour', 'White');
    expectSliderText('Frequency', 'Up to 0.6 Hz');
    expectSliderText('Sensitivity', '85');
  });

  test('change only the selected effect', async () => {
    await openEffects();
    await moveSlider('Colour', STEP_INDEX_WHITE);
    await selectOption('Candle');

    expectSliderText('Colour', 'Orange');
  });

  test.each([
    ['Police', 'Colour', 'Always red and blue'],
    ['Party', 'Colour', 'Uses every colour'],
    ['SOS', 'Frequency', 'Set by Morse code'],
    ['Solid', 'Sensitivity', 'Music effects only']
  ])('for %s disable %s and say why', async (name, label, reason) => {
    await openEffects();
    await selectOption(name);

    expect(screen.getByLabelText(label)).toBeDisabled();
    expect(screen.getByText(reason)).toBeVisible();
  });

  test('keep a change made while the effect runs', async () => {
    await openEffects();
    await startEffect('solid');
    await moveSlider('Colour', 23);
    await pressButton('Exit full screen');

    expectSliderText('Colour', 'Blue–Purple');
  });
});

describe('the photosensitivity warning', () => {
  test.each(['sos', 'police', 'strobe', 'party', 'beatFlash'])(
    'starts nothing when declined for %s',
    async (effect) => {
      const { dialogs, microphone } = await openEffects();
      dialogs.requestConfirmation.mockResolvedValue(false);
      await startEffect(effect);

      expect(getEffectLabel()).toBeNull();
      expect(microphone.requestPermission).not.toHaveBeenCalled();
    }
  );

  test.each(['solid', 'breathing', 'candle', 'volumeWave'])(
    'is not shown for %s',
    async (effect) => {
      const { dialogs } = await openEffects();
      await startEffect(effect);

      expect(dialogs.requestConfirmation).not.toHaveBeenCalled();
    }
  );

  test('is shown again after it was declined', async () => {
    const { dialogs } = await openEffects();
    dialogs.requestConfirmation.mockResolvedValue(false);
    await startEffect('strobe');
    await startEffect('strobe');

    expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(2);
  });

  test('is shown once for a double tap', async () => {
    const { dialogs } = await openEffects();
    dialogs.requestConfirmation.mockReturnValue(new Promise(() => {}));
    await startEffect('strobe');
    await pressButton('Start strobe');

    expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  test('is never shown again after it was accepted', async () => {
    const services = await openEffects();
    await startEffect('strobe');
    await relaunchApp(services);
    await openTab('Effects');
    await startEffect('sos');

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  test('is shown for breathing that is set above 3 Hz', async () => {
    const { dialogs } = await openEffects();
    await startAt20Hz('Breathing');

    expect(dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Flashing lights' })
    );
  });

  test('cannot be avoided by speeding up breathing while it runs', async () => {
    await openEffects();
    await startEffect('breathing');

    expect(screen.getByLabelText('Frequency')).toHaveProp('maximumValue', STEP_INDEX_3_HZ);
  });
});

describe('a saved frequency above 3 Hz', () => {
  beforeEach(async () => {
    await openEffects();
    await startAt20Hz('Strobe');
  });

  test('starts at 3 Hz', () => {
    expectSliderText('Frequency', '3 Hz');
  });

  test('is applied by "Speed up"', async () => {
    await pressButton('Speed up to 20 Hz');

    expectSliderText('Frequency', '20 Hz');
  });

  test('stays saved after a run at 3 Hz', async () => {
    await pressButton('Exit full screen');

    expectSliderText('Frequency', '20 Hz, starts at 3 Hz');
  });

  test('is not applied by a change of colour', async () => {
    await moveSlider('Colour', 0);

    expectSliderText('Frequency', '3 Hz');
  });

  test('starts at 3 Hz again after a run at full speed', async () => {
    await pressButton('Speed up to 20 Hz');
    await pressButton('Exit full screen');
    await pressButton('Start strobe');

    expectSliderText('Frequency', '3 Hz');
  });
});

describe('pausing', () => {
  beforeEach(() => openEffects());

  test('a tap pauses a flashing effect', async () => {
    await startEffect('strobe');
    await tapEffect();
    await advanceTime(10000);

    expect(getEffectLabel()).toBe('Strobe effect, paused');
  });

  test('the controls stay on screen while an effect is paused', async () => {
    await startEffect('strobe');
    await tapEffect();
    await advanceTime(10000);

    expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
  });

  test('a second tap does not restart the flashing', async () => {
    await startEffect('strobe');
    await tapEffect();
    await tapEffect();

    expect(getEffectLabel()).toBe('Strobe effect, paused');
  });

  test('Resume plays the effect again', async () => {
    await startEffect('police');
    await tapEffect();
    await pressButton('Resume');

    expect(getEffectLabel()).toBe('Police effect');
  });

  test('a tap does not pause an effect that does not flash', async () => {
    await startEffect('candle');
    await tapEffect();

    expect(getEffectLabel()).toBe('Candle effect');
  });

  test('a flashing effect returns from the background paused', async () => {
    await startEffect('party');
    await suspendApp(60000);

    expect(getEffectLabel()).toBe('Party effect, paused');
  });
});

test('a tablet describes the selected effect', async () => {
  await resizeWindow(WINDOW_SIZES.tablet);
  await openEffects();
  await selectOption('SOS');

  expect(screen.getByText('The distress signal in Morse code.')).toBeVisible();
});
