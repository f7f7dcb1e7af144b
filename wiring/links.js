import useIncomingLinks from '../hooks/links/useIncomingLinks';

export default {
  // { name, component, labelKey, icon }, or null
  tab: null,
  // [{ name, component, options }]
  screens: [],
  // ({ repository, createId }) => ({ storeName: store })
  createStores: () => ({}),
  // Hooks called once inside the NavigationContainer, for the app's whole life.
  rootHooks: [useIncomingLinks]
};
