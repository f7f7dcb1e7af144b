import { ROUTES } from '../constants/routes';
import { LANDSCAPE_FULL_SCREEN_OPTIONS } from '../navigation/screenOptions';
import MarqueeScreen from '../screens/MarqueeScreen';
import SignDisplayScreen from '../screens/SignDisplayScreen';
import SignEditorScreen from '../screens/SignEditorScreen';
import TemplatesScreen from '../screens/TemplatesScreen';
import { createSignDraftStore } from '../stores/signDraftStore';
import { createSignStore } from '../stores/signStore';

export default {
  tab: {
    name: ROUTES.marquee,
    component: MarqueeScreen,
    labelKey: 'marquee.title',
    icon: 'dots-grid'
  },
  screens: [
    { name: ROUTES.signEditor, component: SignEditorScreen },
    { name: ROUTES.templates, component: TemplatesScreen },
    {
      name: ROUTES.signDisplay,
      component: SignDisplayScreen,
      options: LANDSCAPE_FULL_SCREEN_OPTIONS
    }
  ],
  createStores(dependencies) {
    const signs = createSignStore(dependencies);
    return { signs, signDraft: createSignDraftStore(signs) };
  },
  rootHooks: []
};
