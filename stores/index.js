import { FEATURES } from '../wiring';
import { createSettingsStore } from './settingsStore';
import { loadRepository } from './storage/repository';
import { createStorageStatusStore } from './storageStatusStore';

/** Resolves to every store, hydrated from `storage`. */
export async function createStores({ storage, createId }) {
  const dependencies = { repository: await loadRepository(storage), createId };
  return {
    ...Object.assign({}, ...FEATURES.map((feature) => feature.createStores(dependencies))),
    settings: createSettingsStore(dependencies),
    storageStatus: createStorageStatusStore(dependencies)
  };
}
