import { ROUTES } from '../constants/routes';
import useBuzzer from '../hooks/scoreboard/useBuzzer';
import { LANDSCAPE_FULL_SCREEN_OPTIONS } from '../navigation/screenOptions';
import CourtsideScreen from '../screens/CourtsideScreen';
import LiveMatchScreen from '../screens/LiveMatchScreen';
import MatchSetupScreen from '../screens/MatchSetupScreen';
import MatchStatisticsScreen from '../screens/MatchStatisticsScreen';
import MatchSummaryScreen from '../screens/MatchSummaryScreen';
import ResultsScreen from '../screens/ResultsScreen';
import { createMatchSetupStore } from '../stores/matchSetupStore';
import { createMatchStore } from '../stores/matchStore';

export default {
  tab: {
    name: ROUTES.scoreboard,
    component: MatchSetupScreen,
    labelKey: 'scoreboard.title',
    icon: 'scoreboard-outline'
  },
  screens: [
    { name: ROUTES.liveMatch, component: LiveMatchScreen },
    { name: ROUTES.courtside, component: CourtsideScreen, options: LANDSCAPE_FULL_SCREEN_OPTIONS },
    { name: ROUTES.matchStatistics, component: MatchStatisticsScreen },
    { name: ROUTES.matchSummary, component: MatchSummaryScreen },
    { name: ROUTES.results, component: ResultsScreen }
  ],
  createStores: (dependencies) => ({
    match: createMatchStore(dependencies),
    matchSetup: createMatchSetupStore(dependencies)
  }),
  rootHooks: [useBuzzer]
};
