import { ROUTES } from '../constants/routes';
import ClockDisplayScreen from '../screens/ClockDisplayScreen';
import CourtsideScreen from '../screens/CourtsideScreen';
import DotEditorScreen from '../screens/DotEditorScreen';
import EffectDisplayScreen from '../screens/EffectDisplayScreen';
import ExportScreen from '../screens/ExportScreen';
import LicensesScreen from '../screens/LicensesScreen';
import LiveMatchScreen from '../screens/LiveMatchScreen';
import MatchStatisticsScreen from '../screens/MatchStatisticsScreen';
import MatchSummaryScreen from '../screens/MatchSummaryScreen';
import PatternLibraryScreen from '../screens/PatternLibraryScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ProScreen from '../screens/ProScreen';
import ResultsScreen from '../screens/ResultsScreen';
import SignDisplayScreen from '../screens/SignDisplayScreen';
import SignEditorScreen from '../screens/SignEditorScreen';
import TemplatesScreen from '../screens/TemplatesScreen';
import TermsScreen from '../screens/TermsScreen';
import {
  DRAWING_OPTIONS,
  FULL_SCREEN_OPTIONS,
  LANDSCAPE_FULL_SCREEN_OPTIONS,
  SLIDE_UP_OPTIONS
} from './screenOptions';

/** The screens above the tabs. */
export const STACK_SCREENS = [
  { name: ROUTES.signEditor, component: SignEditorScreen },
  { name: ROUTES.templates, component: TemplatesScreen },
  {
    name: ROUTES.signDisplay,
    component: SignDisplayScreen,
    options: LANDSCAPE_FULL_SCREEN_OPTIONS
  },
  { name: ROUTES.patterns, component: PatternLibraryScreen },
  { name: ROUTES.dotEditor, component: DotEditorScreen, options: DRAWING_OPTIONS },
  { name: ROUTES.export, component: ExportScreen, options: SLIDE_UP_OPTIONS },

  { name: ROUTES.liveMatch, component: LiveMatchScreen },
  { name: ROUTES.courtside, component: CourtsideScreen, options: LANDSCAPE_FULL_SCREEN_OPTIONS },
  { name: ROUTES.matchStatistics, component: MatchStatisticsScreen },
  { name: ROUTES.matchSummary, component: MatchSummaryScreen },
  { name: ROUTES.results, component: ResultsScreen },

  { name: ROUTES.clockDisplay, component: ClockDisplayScreen, options: FULL_SCREEN_OPTIONS },
  { name: ROUTES.effectDisplay, component: EffectDisplayScreen, options: FULL_SCREEN_OPTIONS },

  { name: ROUTES.pro, component: ProScreen, options: SLIDE_UP_OPTIONS },
  { name: ROUTES.terms, component: TermsScreen },
  { name: ROUTES.privacy, component: PrivacyScreen },
  { name: ROUTES.licenses, component: LicensesScreen }
];
