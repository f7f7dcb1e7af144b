import { createEffectsStore } from './effectsStore';
import { createEntitlementStore } from './entitlementStore';
import { createInstallIdStore } from './installIdStore';
import { createMatchSetupStore } from './matchSetupStore';
import { createMatchStore } from './matchStore';
import { createPatternStore } from './patternStore';
import { createSettingsStore } from './settingsStore';
import { createSignDraftStore } from './signDraftStore';
import { createSignStore } from './signStore';
import { loadRepository } from './storage/repository';
import { createStorageStatusStore } from './storageStatusStore';
import { createTimerStore } from './timerStore';

/** Resolves to every store, hydrated from `storage`. */
export async function createStores({ storage, createId }) {
  const dependencies = { repository: await loadRepository(storage), createId };
  const signs = createSignStore(dependencies);
  return {
    signs,
    signDraft: createSignDraftStore(signs),
    patterns: createPatternStore(dependencies),
    match: createMatchStore(dependencies),
    matchSetup: createMatchSetupStore(dependencies),
    timer: createTimerStore(dependencies),
    effects: createEffectsStore(dependencies),
    entitlement: createEntitlementStore(dependencies),
    installId: createInstallIdStore(dependencies),
    settings: createSettingsStore(dependencies),
    // Last, because it reports the unreadable records that the other stores found.
    storageStatus: createStorageStatusStore(dependencies)
  };
}
