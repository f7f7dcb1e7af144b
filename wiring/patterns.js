import { createPatternStore } from '../stores/patternStore';

export default {
  tab: null,
  screens: [],
  createStores: (dependencies) => ({ patterns: createPatternStore(dependencies) }),
  rootHooks: []
};
