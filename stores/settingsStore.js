import * as v from 'valibot';
import { createStore } from 'zustand';
import { createStoreHook } from './storeContext';

const DEFAULT_SETTINGS = { keepAwake: true, shakeSwitch: true, clock24h: false, analyticsOn: true };

const settingsSchema = v.object({
  keepAwake: v.boolean(),
  shakeSwitch: v.boolean(),
  clock24h: v.boolean(),
  analyticsOn: v.boolean()
});

export function createSettingsStore({ repository }) {
  const record = repository.openRecord('settings', settingsSchema);

  return createStore((set, get) => ({
    settings: record.storedValue ?? DEFAULT_SETTINGS,

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      record.saveValue(settings);
    }
  }));
}

export const useSettingsStore = createStoreHook('settings');
