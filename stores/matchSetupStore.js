import { createStore } from 'zustand';
import { DEFAULT_SETUP, getSetupFormat, setupSchema } from '../libs/scoring/setup';
import { getTeam } from '../libs/scoring/teams';
import { createStoreHook } from './storeContext';

export function createMatchSetupStore({ repository }) {
  const record = repository.openRecord('matchSetup', setupSchema);

  return createStore((set, get) => ({
    setup: record.storedValue ?? DEFAULT_SETUP,

    updateSetup(changes) {
      const setup = { ...get().setup, ...changes };
      set({ setup });
      record.saveValue(setup);
    },

    updateTeam(team, changes) {
      const { setup, updateSetup } = get();
      updateSetup({ [`team${team}`]: { ...getTeam(setup, team), ...changes } });
    },

    /** Changes the format of the selected sport; each sport keeps its own. */
    updateFormat(changes) {
      const { setup, updateSetup } = get();
      const format = { ...getSetupFormat(setup), ...changes };
      updateSetup({ formats: { ...setup.formats, [setup.sport]: format } });
    }
  }));
}

export const useMatchSetupStore = createStoreHook('matchSetup');
