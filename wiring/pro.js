import { ROUTES } from '../constants/routes';
import useEntitlementSync from '../hooks/pro/useEntitlementSync';
import useLaunchEvent from '../hooks/useLaunchEvent';
import SettingsScreen from '../screens/SettingsScreen';
import { createEntitlementStore } from '../stores/entitlementStore';
import { createInstallIdStore } from '../stores/installIdStore';

export default {
  tab: {
    name: ROUTES.settings,
    component: SettingsScreen,
    labelKey: 'settings.title',
    icon: 'cog-outline'
  },
  screens: [],
  createStores: (dependencies) => ({
    entitlement: createEntitlementStore(dependencies),
    installId: createInstallIdStore(dependencies)
  }),
  rootHooks: [useEntitlementSync, useLaunchEvent]
};
