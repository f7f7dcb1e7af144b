import { ROUTES } from '../constants/routes';
import useRecordingCleanup from '../hooks/effects/useRecordingCleanup';
import { FULL_SCREEN_OPTIONS } from '../navigation/screenOptions';
import EffectDisplayScreen from '../screens/EffectDisplayScreen';
import EffectsScreen from '../screens/EffectsScreen';
import { createEffectsStore } from '../stores/effectsStore';

export default {
  tab: {
    name: ROUTES.effects,
    component: EffectsScreen,
    labelKey: 'effects.title',
    icon: 'lightbulb-on-outline'
  },
  screens: [
    { name: ROUTES.effectDisplay, component: EffectDisplayScreen, options: FULL_SCREEN_OPTIONS }
  ],
  createStores: (dependencies) => ({ effects: createEffectsStore(dependencies) }),
  rootHooks: [useRecordingCleanup]
};
