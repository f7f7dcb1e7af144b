import { createSignStore } from '../stores/signStore';

export default {
  tab: null,
  screens: [],
  createStores: (dependencies) => ({ signs: createSignStore(dependencies) }),
  rootHooks: []
};
