import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakeServices';
import { enterText, pressButton, pressButtonRapidly } from '../../support/app';
import { createPattern, formatGrid } from '../../support/patterns';
import { buyPro, createProServices } from '../../support/pro';
import { createSign } from '../../support/signs';
import { readStoredValues } from '../../support/storedRecords';
import { getMessageField, moveCursor } from '../marquee/signDriver';
import { launchOnLibrary } from './patternDriver';

/** Opens the library, with the drawings Crown and Star, for a user without Pro. */
function launchOnLibraryWithSigns(signs = [createSign({ lines: ['GO {Crown}'] })]) {
  const patterns = [createPattern(), createPattern({ id: 'pattern-2', name: 'Star' })];
  return launchOnLibrary(createFakeServices({ sign: signs, pattern: patterns }));
}

async function chooseMenuItem(label) {
  await pressButton('More for Crown');
  await pressButton(label);
}

async function enterNewName(name) {
  await chooseMenuItem('Rename');
  await enterText('Name', name);
}

test('a double tap inserts a drawing once', async () => {
  await launchOnLibraryWithSigns();

  await pressButtonRapidly('Insert Star', 2);

  expect(getMessageField()).toHaveProp('value', 'GO {Crown}{Star}');
});

test('a drawing is inserted at the cursor', async () => {
  await launchOnLibraryWithSigns();
  await pressButton('Back');
  moveCursor(2);

  await pressButton('Draw');
  await pressButton('Insert Star');

  expect(getMessageField()).toHaveProp('value', 'GO{Star} {Crown}');
});

describe('without Pro', () => {
  test('a saved drawing can still be inserted', async () => {
    await launchOnLibraryWithSigns();

    await pressButton('Insert Star');

    expect(getMessageField()).toHaveProp('value', 'GO {Crown}{Star}');
  });

  test('the Pro screen lists the dot editor first', async () => {
    await launchOnLibraryWithSigns();

    await pressButton('New drawing');

    expect(screen.getAllByRole('listitem')[0]).toHaveAccessibleName(
      'Dot editor: Pro only. The feature you chose'
    );
  });

  test.each([
    ['New drawing', 'Grid of 9 by 7, 0 dots lit'],
    ['Edit Crown', 'Grid of 5 by 7, 21 dots lit']
  ])('"%s" reaches the dot editor through a purchase', async (buttonName, expectedGridLabel) => {
    await launchOnLibraryWithSigns();

    await pressButton(buttonName);
    await buyPro();

    expect(screen.getByLabelText(expectedGridLabel)).toBeOnTheScreen();
  });
});

describe('after a saved drawing is cleared and drawn over', () => {
  let services;

  beforeEach(async () => {
    services = createProServices({ sign: [createSign()], pattern: [createPattern()] });
    await launchOnLibrary(services);
    await pressButton('Edit Crown');
    await pressButton('Clear');
    await pressButton('Invert');
  });

  test.each([
    ['Keep both', false, ['#####', '#.#.#']],
    ['Replace', true, ['#####']]
  ])(
    'leaving with "%s" stores the chosen drawings',
    async (_description, isConfirmed, expectedRows) => {
      services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

      await pressButton('Back');

      const patterns = readStoredValues(services.storage, 'pattern');
      expect(patterns.map((pattern) => formatGrid(pattern)[1])).toEqual(expectedRows);
    }
  );

  test('inserting it continues once the user has answered', async () => {
    await pressButton('Insert in sign');

    expect(getMessageField()).toHaveProp('value', 'GO TEAM{Crown}');
  });
});

describe('renaming', () => {
  test('rewrites the token in a stored sign without changing its edit date', async () => {
    const { storage } = await launchOnLibraryWithSigns();

    await enterNewName(' Gold  hat ');
    await pressButton('Save');

    expect(readStoredValues(storage, 'sign')).toMatchObject([
      { lines: ['GO {Gold hat}'], updatedAt: '2027-01-02T12:00:00.000Z' }
    ]);
  });

  test('rewrites the token in the open sign editor', async () => {
    await launchOnLibraryWithSigns();

    await enterNewName('Hat');
    await pressButton('Save');
    await pressButton('Insert Hat');

    expect(getMessageField()).toHaveProp('value', 'GO {Hat}{Hat}');
  });

  test.each([
    ['star', 'Another drawing already has this name.'],
    ['{Hat}', 'Use a name without { or }.'],
    ['\u200E', 'Enter a name.']
  ])('refuses the name %j', async (name, expectedError) => {
    await launchOnLibraryWithSigns();

    await enterNewName(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('refuses a name that would make a sign too long', async () => {
    await launchOnLibraryWithSigns([createSign({ lines: ['{Crown}'.padEnd(500, '!')] })]);

    await enterNewName('Crowns');

    expect(screen.getByText(/“Go team” would go over/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('deleting', () => {
  test('says how many signs use the drawing', async () => {
    const { dialogs } = await launchOnLibraryWithSigns([
      createSign({ lines: ['{Crown}{Crown}'] }),
      createSign({ id: 'sign-2', name: 'King', lines: ['KING {Crown}'] }),
      createSign({ id: 'sign-3', name: 'Plain', lines: ['Crown'] })
    ]);

    await chooseMenuItem('Delete');

    expect(dialogs.requestConfirmation.mock.lastCall[0].message).toBe(
      '2 signs use this drawing. They will show the text {Crown} instead.'
    );
  });

  test.each([
    [true, ['Star']],
    [false, ['Crown', 'Star']]
  ])('with the answer %s leaves %j', async (isConfirmed, expectedNames) => {
    const { dialogs, storage } = await launchOnLibraryWithSigns();
    dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await chooseMenuItem('Delete');

    expect(readStoredValues(storage, 'pattern').map(({ name }) => name)).toEqual(expectedNames);
  });
});
