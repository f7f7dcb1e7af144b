import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  launchApp,
  moveSlider,
  pressButton,
  relaunchApp,
  resizeWindow,
  selectOption,
  sendAppToBackground,
  toggleSwitch
} from '../../support/app';
import { setWindowSize, WINDOW_SIZES } from '../../support/device';
import { createPattern } from '../../support/patterns';
import { launchAsPro } from '../../support/pro';
import { createSign, createSigns, FIVE_LINES, matchSignCard } from '../../support/signs';
import {
  getMessageField,
  getPanelProps,
  launchAndPress,
  launchWithSigns,
  moveCursor,
  readStoredSigns
} from './signDriver';

async function editSignText(text) {
  const services = await launchAndPress(matchSignCard('Go team'));
  await enterText('Message', text);
  return services;
}

test('acceptance check 2: create a sign', async () => {
  const services = await launchApp();
  await pressButton('New sign');
  await enterText('Message', 'GO TEAM');
  await selectOption('Heart');
  await selectOption('Colour');
  await selectOption('Rainbow');

  await relaunchApp(services);
  await pressButton(matchSignCard('GO TEAM'));

  expect(getMessageField()).toHaveDisplayValue('GO TEAM');
  expect(screen.getByRole('radio', { name: 'Heart' })).toBeChecked();
  await selectOption('Colour');
  expect(screen.getByRole('radio', { name: 'Rainbow' })).toBeChecked();
});

test('the preview and the Display show every chosen setting', async () => {
  const expectedSign = {
    lines: ['GOAL'],
    textSize: 'small',
    mirror: true,
    color: '#2EE6FF',
    bgColor: '#071233',
    speed: 8,
    direction: 'right',
    blink: 'breathing',
    holdStill: true
  };
  await editSignText('GOAL');
  await selectOption('Small');
  await toggleSwitch('Mirror');
  for (const name of ['Colour', 'Cyan', 'Navy background', 'Motion', 'Right', 'Breathing']) {
    await selectOption(name);
  }
  await moveSlider('Speed', 8);
  await toggleSwitch('Hold still');

  expect(getPanelProps().sign).toMatchObject(expectedSign);
  await pressButton('Play');
  expect(getPanelProps().sign).toMatchObject({ ...expectedSign, id: 'sign-1' });
});

test('a symbol is inserted at the cursor', async () => {
  await editSignText('I  YOU');
  moveCursor(2);

  await pressButton('Symbols');
  await pressButton('❤️');

  expect(getMessageField()).toHaveDisplayValue('I ❤️ YOU');
});

describe('drawings', () => {
  async function openLibraryWithText(text) {
    const services = await launchAsPro({ sign: [createSign()], pattern: [createPattern()] });
    await pressButton(matchSignCard('Go team'));
    await enterText('Message', text);
    await pressButton('Draw');
    return services;
  }

  async function renamePattern() {
    await pressButton('More for Crown');
    await pressButton('Rename');
    await enterText('Name', 'Tiara');
    await pressButton('Save');
    await pressButton('Back');
  }

  test('an inserted drawing reaches the preview', async () => {
    await openLibraryWithText('GO ');

    await pressButton('Insert Crown');

    expect(getPanelProps()).toMatchObject({
      sign: { lines: ['GO {Crown}'] },
      patterns: [{ name: 'Crown' }]
    });
  });

  test('a renamed token shows in the editor and survives the next autosave', async () => {
    const services = await openLibraryWithText('GO {Crown}');

    await renamePattern();
    await selectOption('Star');
    await advanceTime(1000);

    expect(getMessageField()).toHaveDisplayValue('GO {Tiara}');
    expect(readStoredSigns(services)).toMatchObject([{ lines: ['GO {Tiara}'], dotStyle: 'star' }]);
  });

  test('a token is also renamed in text over a limit', async () => {
    await openLibraryWithText(`{Crown}${FIVE_LINES}`);

    await renamePattern();

    expect(getMessageField()).toHaveDisplayValue(`{Tiara}${FIVE_LINES}`);
  });
});

describe('saving', () => {
  test('the status changes from "Saving…" to "Saved" after a second', async () => {
    await editSignText('GOAL');
    expect(screen.getByText('Saving…')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test.each([
    ['going back', () => pressButton('Back')],
    ['going to the background', sendAppToBackground]
  ])('%s within the autosave delay saves the edit', async (_description, leaveEditor) => {
    const services = await editSignText('GOAL');

    await leaveEditor();

    expect(readStoredSigns(services)).toMatchObject([{ lines: ['GOAL'] }]);
  });

  test('a failed write shows "Not saved"', async () => {
    const { storage } = await editSignText('GOAL');

    storage.isFull = true;
    await advanceTime(1000);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('a new sign left empty is not listed', async () => {
    await launchApp();

    await pressButton('New sign');
    await pressButton('Back');

    expect(screen.getByText('No signs yet')).toBeOnTheScreen();
  });
});

test.each([
  ['an emoji with a skin tone', '👍🏽', '1/500'],
  ['a 501st character', 'A'.repeat(501), 'A sign holds 500 characters. Remove 1 to save it.'],
  ['a huge paste', 'A'.repeat(100000), 'A sign holds 500 characters. Remove 99,500 to save it.'],
  ['a fifth line', FIVE_LINES, 'A sign holds 4 lines. Remove 1 to save it.'],
  [
    'a second line',
    'GO\nTEAM',
    'More than one line always scrolls vertically. This sign scrolls up.'
  ],
  [
    'a character without a glyph',
    'GO 🦑',
    'This character can’t be drawn in dots, so it shows as a gap: 🦑'
  ],
  ['cleared text', '', 'This sign keeps its last message until you type a new one.']
])('the editor reports %s', async (_description, text, expectedMessage) => {
  await editSignText(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('text over a limit', () => {
  test('cannot be played', async () => {
    await editSignText(FIVE_LINES);

    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  test('survives a rotation', async () => {
    await editSignText(FIVE_LINES);

    await resizeWindow(WINDOW_SIZES.phoneLandscape);

    expect(getMessageField()).toHaveDisplayValue(FIVE_LINES);
  });

  test('survives a relaunch', async () => {
    await relaunchApp(await editSignText(FIVE_LINES));

    await pressButton(matchSignCard('Go team'));

    expect(getMessageField()).toHaveDisplayValue(FIVE_LINES);
  });

  test('is offered after a relaunch when its sign was never saved', async () => {
    const services = await launchApp();
    await pressButton('New sign');
    await enterText('Message', FIVE_LINES);

    await relaunchApp(services);
    await pressButton('Edit');

    expect(getMessageField()).toHaveDisplayValue(FIVE_LINES);
  });

  test('opens when the user declines to discard it for a new sign', async () => {
    const services = await editSignText(FIVE_LINES);
    await relaunchApp(services);
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('New sign');
    await advanceTime(100);

    expect(getMessageField()).toHaveDisplayValue(FIVE_LINES);
  });

  test('stays in the editor when the user declines to discard it', async () => {
    const { dialogs } = await editSignText(FIVE_LINES);
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Back');

    expect(getMessageField()).toHaveDisplayValue(FIVE_LINES);
  });

  test('reverts to the last valid text when the user discards it', async () => {
    await editSignText(FIVE_LINES);

    await pressButton('Back');
    await pressButton(matchSignCard('Go team'));

    expect(getMessageField()).toHaveDisplayValue('GO TEAM');
  });
});

describe('on a tablet', () => {
  beforeEach(() => setWindowSize(WINDOW_SIZES.tablet));

  test('the newest sign is open beside the list', async () => {
    await launchWithSigns(createSigns(2));

    expect(screen.getByRole('button', { name: matchSignCard('Sign 2') })).toBeOnTheScreen();
    expect(getMessageField()).toHaveDisplayValue('SIGN 1');
    expect(getPanelProps().sign.lines).toEqual(['SIGN 1']);
  });

  test('switching signs saves the edit to the first one', async () => {
    const services = await launchWithSigns(createSigns(2));

    await enterText('Message', 'GOAL');
    await pressButton(matchSignCard('Sign 2'));

    expect(getMessageField()).toHaveDisplayValue('SIGN 2');
    expect(readStoredSigns(services)).toMatchObject([{ lines: ['GOAL'] }, { lines: ['SIGN 2'] }]);
  });

  test('switching signs asks before discarding text over a limit', async () => {
    const { dialogs } = await launchWithSigns(createSigns(2));
    dialogs.requestConfirmation.mockResolvedValue(false);

    await enterText('Message', FIVE_LINES);
    await pressButton(matchSignCard('Sign 2'));

    expect(getMessageField()).toHaveDisplayValue(FIVE_LINES);
  });

  test('text over a limit survives a resize to the phone layout', async () => {
    await editSignText(FIVE_LINES);

    await resizeWindow(WINDOW_SIZES.phone);
    await pressButton(matchSignCard('Go team'));

    expect(getMessageField()).toHaveDisplayValue(FIVE_LINES);
  });

  test('a new sign that is not yet autosaved counts towards the free limit', async () => {
    await launchWithSigns(createSigns(2));
    await pressButton('New sign');
    await enterText('Message', 'THIRD');

    await pressButton('New sign');

    expect(screen.getByRole('button', { name: /^Continue/ })).toBeOnTheScreen();
  });
});
