import { createSignStore } from '../../stores/signStore';
import { createFakeStorage } from '../fakeStorage';
import { formatStoredRecords, readStoredValues } from '../support/storedRecords';
import { loadStoreDependencies } from './storeDependencies';

/** Resolves to a sign store hydrated with `signs`, and readers of its storage. */
export async function loadSignStore(signs = []) {
  const storage = createFakeStorage(formatStoredRecords({ sign: signs }));
  const dependencies = await loadStoreDependencies(storage);
  return {
    signStore: createSignStore(dependencies),
    readStoredSigns: () => readStoredValues(storage, 'sign'),
    readStoredDrafts: () => readStoredValues(storage, 'signDraft'),
    unreadableKeys: dependencies.repository.unreadableKeys
  };
}
