import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  pressButton,
  pressButtonRapidly,
  pressButtons,
  selectOption
} from '../../support/app';
import { buyPro, launchAsPro } from '../../support/pro';
import { createSign, createSigns, matchSignCard } from '../../support/signs';
import { getMessageField, launchAndPress, launchWithSigns, readStoredSigns } from './signDriver';

test('acceptance check 1: empty first launch', async () => {
  await launchApp();

  expect(screen.getByText('No signs yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New sign' })).toBeOnTheScreen();
});

test('a card shows the name and the edit date', async () => {
  await launchWithSigns();

  expect(screen.getByRole('button', { name: matchSignCard('Go team') })).toHaveTextContent(
    /^Go teamEdited [23] Jan$/
  );
});

test('only the first screen of 1,000 signs is rendered at launch', async () => {
  await launchWithSigns(createSigns(1000));

  expect(screen.getAllByLabelText(/^Play Sign/)).toHaveLength(6);
});

test('a corrupt sign is reported', async () => {
  await launchWithSigns([createSign(), { id: 'corrupt' }]);

  expect(screen.getByText(/One saved item couldn’t be opened/)).toBeOnTheScreen();
});

test('a corrupt sign does not hide the others', async () => {
  await launchWithSigns([createSign(), { id: 'corrupt' }]);

  expect(screen.getByText('Go team')).toBeOnTheScreen();
});

describe('the card menu', () => {
  test('renames a sign', async () => {
    await launchAndPress('More for Go team');

    await pressButton('Rename');
    await enterText('Name', ' Cup  final ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: matchSignCard('Cup final') })).toBeOnTheScreen();
  });

  test('duplicates a sign with its look', async () => {
    const services = await launchAndPress('More for Go team', { dotStyle: 'star' });

    await pressButton('Duplicate');

    expect(readStoredSigns(services)[1]).toMatchObject({
      name: 'Go team copy',
      lines: ['GO TEAM'],
      dotStyle: 'star'
    });
  });

  test('deletes a sign once confirmed', async () => {
    await launchAndPress('More for Go team');

    await pressButton('Delete');

    expect(screen.getByText('No signs yet')).toBeOnTheScreen();
  });

  test('keeps a sign whose deletion is cancelled', async () => {
    const services = await launchAndPress('More for Go team');
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete');

    expect(readStoredSigns(services)).toHaveLength(1);
  });
});

describe('templates', () => {
  async function chooseTemplate(category, name) {
    await pressButton('Browse templates');
    await selectOption(category);
    await pressButton(name);
  }

  test('a template opens as a new, editable sign', async () => {
    const services = await launchApp();

    await chooseTemplate('Store', 'Half price');

    expect(getMessageField()).toHaveDisplayValue('50% OFF');
    expect(readStoredSigns(services)).toMatchObject([
      { templateId: 'halfPrice', gradient: 'flame' }
    ]);
  });

  test('a double tap adds one sign', async () => {
    const services = await launchApp();
    await pressButton('Browse templates');
    await pressButtonRapidly('Encore', 2);

    expect(readStoredSigns(services)).toHaveLength(1);
  });

  test('leaving its editor returns to the list', async () => {
    await launchApp();
    await chooseTemplate('Store', 'Half price');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: matchSignCard('50% OFF') })).toBeOnTheScreen();
  });

  test('a Pro template opens only after a purchase', async () => {
    const services = await launchApp();

    await chooseTemplate('Concert', 'Legend, Pro');
    expect(readStoredSigns(services)).toEqual([]);
    await buyPro();

    expect(getMessageField()).toHaveDisplayValue('LEGEND');
  });
});

describe('the free limit', () => {
  test.each([
    ['a new sign', ['New sign']],
    ['a duplicate', ['More for Sign 1', 'Duplicate']],
    ['a free template', ['Templates', 'Encore']]
  ])('%s beyond three opens the Pro screen', async (_description, buttonNames) => {
    const services = await launchWithSigns(createSigns(3));

    await pressButtons(...buttonNames);

    expect(screen.getByRole('button', { name: /^Continue/ })).toBeOnTheScreen();
    expect(readStoredSigns(services)).toHaveLength(3);
  });

  test('is counted below the list', async () => {
    await launchWithSigns(createSigns(2));

    expect(screen.getByText('2 of 3 free signs')).toBeOnTheScreen();
  });

  test('does not apply with Pro', async () => {
    const services = await launchAsPro({ sign: createSigns(3) });

    await pressButton('More for Sign 1');
    await pressButton('Duplicate');

    expect(readStoredSigns(services)).toHaveLength(4);
  });

  test('leaves signs beyond it editable after Pro lapses', async () => {
    const services = await launchWithSigns(createSigns(4));

    await pressButton(matchSignCard('Sign 4'));
    await enterText('Message', 'STILL MINE');
    await pressButton('Back');

    expect(readStoredSigns(services)[3].lines).toEqual(['STILL MINE']);
  });
});
