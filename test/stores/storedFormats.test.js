import { createStores } from '../../stores';
import { createFakeStorage } from '../fakeStorage';
import FORMAT_VERSION_1 from './formatVersion1.json';

const STORED_KEYS = Object.keys(FORMAT_VERSION_1);

async function openStores(storage) {
  const stores = await createStores({ storage, createId: () => 'new-id' });
  return Object.fromEntries(
    Object.entries(stores).map(([name, store]) => [name, store.getState()])
  );
}

/** Returns every value in `states` that came from a stored record. */
function listLoadedValues(states) {
  const { selectedEffect, presets, hasAcceptedWarning } = states.effects;
  return [
    ...states.signs.signs,
    states.signs.overLimitDraft,
    ...states.patterns.patterns,
    ...states.match.results,
    states.match.match,
    states.matchSetup.setup,
    states.timer.timer,
    states.timer.preferences,
    { selectedEffect, presets, hasAcceptedWarning },
    states.entitlement.entitlement,
    states.entitlement.pendingPurchase,
    states.installId.installId,
    states.settings.settings,
    states.storageStatus.acknowledgedKeys
  ];
}

function getStoredValue(key) {
  return JSON.parse(FORMAT_VERSION_1[key]).value;
}

const WRITES_BY_SUBJECT = {
  acknowledgedKeys: (states) => states.storageStatus.acknowledgeUnreadableRecords(),
  clockPreferences: (states) => states.timer.selectSegment('clock'),
  effects: (states) => states.effects.selectEffect('candle'),
  entitlement: ({ entitlement }) => entitlement.grantEntitlement(entitlement.entitlement),
  installId: (states) => states.installId.getOrCreateInstallId(),
  match: (states) => states.match.startMatch(getStoredValue('dotglow:match:id-9')),
  matchSetup: (states) => states.matchSetup.updateSetup({ sport: 'soccer' }),
  pattern: (states) => states.patterns.addPattern(getStoredValue('dotglow:pattern:id-1')),
  pendingPurchase: (states) => states.entitlement.markPurchasePending('yearly'),
  settings: (states) => states.settings.updateSettings({ keepAwake: false }),
  sign: (states) => states.signs.addSign({ lines: ['NEW'] }),
  signDraft: (states) => states.signs.setOverLimitDraft(getStoredValue('dotglow:signDraft:0')),
  timer: (states) => states.timer.resetStopwatch()
};

beforeEach(() => jest.useFakeTimers());

describe('format version 1', () => {
  test('opens with every record whole', async () => {
    const states = await openStores(createFakeStorage(FORMAT_VERSION_1));

    expect(listLoadedValues(states)).toEqual(
      expect.arrayContaining(STORED_KEYS.map(getStoredValue))
    );
  });

  test('is not rewritten by opening it', async () => {
    const storage = createFakeStorage(FORMAT_VERSION_1);

    await openStores(storage);

    expect(Object.fromEntries(storage.texts)).toEqual(FORMAT_VERSION_1);
  });
});

describe.each([
  ['truncated JSON', (text) => text.slice(0, -5)],
  [
    'wrong types',
    (text) => text.replace(/([:[])("[^"]*"|true|false)/g, (_match, prefix) => `${prefix}7`)
  ],
  ['an unknown format version', (text) => text.replace('"version":1', '"version":99')]
])('a record with %s', (_fault, corruptText) => {
  function createCorruptStorage(key) {
    return createFakeStorage({ ...FORMAT_VERSION_1, [key]: corruptText(FORMAT_VERSION_1[key]) });
  }

  test.each(STORED_KEYS)('at %s is reported', async (key) => {
    const states = await openStores(createCorruptStorage(key));

    expect(states.storageStatus.unreadableCount).toBe(1);
  });

  test.each(STORED_KEYS)('at %s loses no other record', async (key) => {
    const states = await openStores(createCorruptStorage(key));

    const otherValues = STORED_KEYS.filter((otherKey) => otherKey !== key).map(getStoredValue);
    expect(listLoadedValues(states)).toEqual(expect.arrayContaining(otherValues));
  });

  test.each(STORED_KEYS)('at %s is not overwritten', async (key) => {
    const storage = createCorruptStorage(key);
    const states = await openStores(storage);

    Object.values(WRITES_BY_SUBJECT).forEach((writeSubject) => writeSubject(states));

    expect(storage.texts.get(key)).toBe(corruptText(FORMAT_VERSION_1[key]));
  });
});

test.each(Object.keys(WRITES_BY_SUBJECT))('a failed write of %s is retried', async (subject) => {
  const storage = createFakeStorage();
  const states = await openStores(storage);
  storage.isFull = true;
  WRITES_BY_SUBJECT[subject](states);

  storage.isFull = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect([...storage.texts.keys()]).toEqual([expect.stringContaining(`dotglow:${subject}:`)]);
});
