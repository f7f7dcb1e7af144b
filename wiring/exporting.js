import { ROUTES } from '../constants/routes';
import useStaleExportCleanup from '../hooks/export/useStaleExportCleanup';
import { SLIDE_UP_OPTIONS } from '../navigation/screenOptions';
import ExportScreen from '../screens/ExportScreen';

export default {
  tab: null,
  screens: [{ name: ROUTES.export, component: ExportScreen, options: SLIDE_UP_OPTIONS }],
  createStores: () => ({}),
  rootHooks: [useStaleExportCleanup]
};
