import { ROUTES } from '../constants/routes';
import ClockScreen from '../screens/ClockScreen';
import EffectsScreen from '../screens/EffectsScreen';
import MarqueeScreen from '../screens/MarqueeScreen';
import MatchSetupScreen from '../screens/MatchSetupScreen';
import SettingsScreen from '../screens/SettingsScreen';

export const TAB_SCREENS = [
  { name: ROUTES.marquee, component: MarqueeScreen, labelKey: 'marquee.title', icon: 'dots-grid' },
  {
    name: ROUTES.scoreboard,
    component: MatchSetupScreen,
    labelKey: 'scoreboard.title',
    icon: 'scoreboard-outline'
  },
  { name: ROUTES.clock, component: ClockScreen, labelKey: 'clock.title', icon: 'clock-outline' },
  {
    name: ROUTES.effects,
    component: EffectsScreen,
    labelKey: 'effects.title',
    icon: 'lightbulb-on-outline'
  },
  {
    name: ROUTES.settings,
    component: SettingsScreen,
    labelKey: 'settings.title',
    icon: 'cog-outline'
  }
];
