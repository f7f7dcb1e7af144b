import { createSignStore } from '../../stores/signStore';
import { loadRepository } from '../../stores/storage/repository';
import { createFakeStorage } from '../fakeStorage';
import { formatStoredRecords, readStoredValues } from '../support/storedRecords';

/** Resolves to a sign store hydrated with `signs`, and readers of its storage. */
export async function loadSignStore(signs = []) {
  const storage = createFakeStorage(formatStoredRecords({ sign: signs }));
  const repository = await loadRepository(storage);
  let idCount = 0;
  return {
    signStore: createSignStore({ repository, createId: () => `id-${++idCount}` }),
    readStoredSigns: () => readStoredValues(storage, 'sign'),
    readStoredDrafts: () => readStoredValues(storage, 'signDraft'),
    unreadableKeys: repository.unreadableKeys
  };
}
