import { ROUTES } from '../constants/routes';
import useEntitlementSync from '../hooks/pro/useEntitlementSync';
import useLaunchEvent from '../hooks/useLaunchEvent';
import { SLIDE_UP_OPTIONS } from '../navigation/screenOptions';
import LicensesScreen from '../screens/LicensesScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ProScreen from '../screens/ProScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TermsScreen from '../screens/TermsScreen';
import { createEntitlementStore } from '../stores/entitlementStore';
import { createInstallIdStore } from '../stores/installIdStore';

export default {
  tab: {
    name: ROUTES.settings,
    component: SettingsScreen,
    labelKey: 'settings.title',
    icon: 'cog-outline'
  },
  screens: [
    { name: ROUTES.pro, component: ProScreen, options: SLIDE_UP_OPTIONS },
    { name: ROUTES.terms, component: TermsScreen },
    { name: ROUTES.privacy, component: PrivacyScreen },
    { name: ROUTES.licenses, component: LicensesScreen }
  ],
  createStores: (dependencies) => ({
    entitlement: createEntitlementStore(dependencies),
    installId: createInstallIdStore(dependencies)
  }),
  rootHooks: [useEntitlementSync, useLaunchEvent]
};
