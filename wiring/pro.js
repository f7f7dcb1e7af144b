import { ROUTES } from '../constants/routes';
import SettingsScreen from '../screens/SettingsScreen';

export default {
  tab: {
    name: ROUTES.settings,
    component: SettingsScreen,
    labelKey: 'settings.title',
    icon: 'cog-outline'
  },
  screens: [],
  createStores: () => ({}),
  rootHooks: []
};
