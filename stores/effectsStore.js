import * as v from 'valibot';
import { createStore } from 'zustand';
import { EFFECT_IDS } from '../constants/effects';
import { createDefaultPreset, createPresetSchema } from '../libs/effects/presets';
import { createStoreHook } from './storeContext';

function mapEffects(createValue) {
  return Object.fromEntries(EFFECT_IDS.map((effect) => [effect, createValue(effect)]));
}

const DEFAULT_STATE = {
  selectedEffect: 'solid',
  presets: mapEffects(createDefaultPreset),
  hasAcceptedWarning: false
};

const effectsSchema = v.object({
  selectedEffect: v.picklist(EFFECT_IDS),
  // Optional, so that adding an effect does not make the stored record unreadable.
  presets: v.object(
    mapEffects((effect) => v.optional(createPresetSchema(effect), DEFAULT_STATE.presets[effect]))
  ),
  hasAcceptedWarning: v.boolean()
});

export function createEffectsStore({ repository }) {
  const record = repository.openRecord('effects', effectsSchema);

  return createStore((set, get) => {
    function saveChanges(changes) {
      set(changes);
      const { selectedEffect, presets, hasAcceptedWarning } = get();
      record.saveValue({ selectedEffect, presets, hasAcceptedWarning });
    }

    return {
      ...(record.storedValue ?? DEFAULT_STATE),
      selectEffect: (selectedEffect) => saveChanges({ selectedEffect }),
      acceptWarning: () => saveChanges({ hasAcceptedWarning: true }),

      updatePreset(effect, changes) {
        const { presets } = get();
        saveChanges({ presets: { ...presets, [effect]: { ...presets[effect], ...changes } } });
      }
    };
  });
}

export const useEffectsStore = createStoreHook('effects');
