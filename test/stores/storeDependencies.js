import { loadRepository } from '../../stores/storage/repository';
import { createIdGenerator } from '../fakeIds';

/** Resolves to the argument of a store factory, hydrated from `storage`. */
export async function loadStoreDependencies(storage) {
  return { repository: await loadRepository(storage), createId: createIdGenerator() };
}
