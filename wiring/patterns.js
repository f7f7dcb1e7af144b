import { ROUTES } from '../constants/routes';
import DotEditorScreen from '../screens/DotEditorScreen';
import PatternLibraryScreen from '../screens/PatternLibraryScreen';
import { createPatternStore } from '../stores/patternStore';

export default {
  tab: null,
  screens: [
    { name: ROUTES.patterns, component: PatternLibraryScreen },
    // On iOS a stroke to the right would otherwise begin the back swipe.
    { name: ROUTES.dotEditor, component: DotEditorScreen, options: { gestureEnabled: false } }
  ],
  createStores: (dependencies) => ({ patterns: createPatternStore(dependencies) }),
  rootHooks: []
};
