import { createSign, createSigns } from '../support/signs';
import { loadSignStore } from './signStoreSetup';

const getNames = (signStore) => signStore.getState().signs.map(({ name }) => name);

describe('loading', () => {
  test('orders signs by their newest edit', async () => {
    const { signStore } = await loadSignStore(createSigns(3).reverse());

    expect(getNames(signStore)).toEqual(['Sign 1', 'Sign 2', 'Sign 3']);
  });

  test('gives defaults to a sign without the optional fields', async () => {
    const { textSize, mirror, holdStill, isNameDerived, ...requiredFields } = createSign();
    const { signStore } = await loadSignStore([requiredFields]);

    expect(signStore.getState().signs).toMatchObject([
      { textSize: 'large', mirror: false, holdStill: false, isNameDerived: false }
    ]);
  });

  test.each([
    { speed: 11 },
    { lines: [] },
    { lines: ['1', '2', '3', '4', '5'] },
    { dotStyle: 'hexagon' },
    { color: 'red' },
    { colorMode: 'gradient', gradient: null }
  ])('rejects only the record with %j', async (invalidFields) => {
    const { unreadableKeys } = await loadSignStore([
      createSign(),
      createSign({ id: 'invalid', ...invalidFields })
    ]);

    expect(unreadableKeys).toEqual(['dotglow:sign:invalid']);
  });

  test('reads back a created sign unchanged', async () => {
    const { signStore, readStoredSigns } = await loadSignStore();
    const sign = signStore.getState().addSign({ lines: ['HELLO'] });

    const reloaded = await loadSignStore(readStoredSigns());

    expect(reloaded.signStore.getState().signs).toEqual([sign]);
  });
});

describe('order', () => {
  test('an edit moves the sign to the top', async () => {
    const { signStore } = await loadSignStore(createSigns(3));

    signStore.getState().updateSign('sign-3', { speed: 9 });

    expect(getNames(signStore)).toEqual(['Sign 3', 'Sign 1', 'Sign 2']);
  });

  test('replacing lines does not count as an edit', async () => {
    const { signStore, readStoredSigns } = await loadSignStore([createSign()]);

    signStore.getState().replaceSignLines('sign-1', ['{Tiara}']);

    expect(readStoredSigns()).toMatchObject([
      { lines: ['{Tiara}'], updatedAt: '2027-01-02T12:00:00.000Z' }
    ]);
  });
});

describe('names', () => {
  async function createStoreWithText(lines) {
    const { signStore } = await loadSignStore();
    signStore.getState().addSign({ lines });
    return signStore;
  }

  test('a new sign is named after its lines', async () => {
    expect(getNames(await createStoreWithText(['BACK IN', '', '5']))).toEqual(['BACK IN 5']);
  });

  test('a long text is truncated between user-perceived characters', async () => {
    expect(getNames(await createStoreWithText(['👍🏽'.repeat(41)]))).toEqual([`${'👍🏽'.repeat(39)}…`]);
  });

  test('the name follows the text', async () => {
    const signStore = await createStoreWithText(['OPEN']);

    signStore.getState().updateSign('id-1', { lines: ['CLOSED'] });

    expect(getNames(signStore)).toEqual(['CLOSED']);
  });

  test('a chosen name stays, even when it equalled the text', async () => {
    const signStore = await createStoreWithText(['OPEN']);

    signStore.getState().updateSign('id-1', { name: 'OPEN' });
    signStore.getState().updateSign('id-1', { lines: ['CLOSED'] });

    expect(getNames(signStore)).toEqual(['OPEN']);
  });

  test('the duplicate of a sign that was never renamed follows its own text', async () => {
    const signStore = await createStoreWithText(['OPEN']);

    signStore.getState().duplicateSign('id-1', 'OPEN copy');
    signStore.getState().updateSign('id-2', { lines: ['CLOSED'] });

    expect(getNames(signStore)).toEqual(['CLOSED', 'OPEN']);
  });
});

test('deleting a sign removes only its record', async () => {
  const { signStore, readStoredSigns } = await loadSignStore(createSigns(2));

  signStore.getState().deleteSign('sign-1');

  expect(readStoredSigns()).toMatchObject([{ id: 'sign-2' }]);
});
