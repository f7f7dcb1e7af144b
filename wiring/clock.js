import { ROUTES } from '../constants/routes';
import useCountdownAlert from '../hooks/clock/useCountdownAlert';
import useCountdownNotification from '../hooks/clock/useCountdownNotification';
import useTimerCheckpoints from '../hooks/clock/useTimerCheckpoints';
import { FULL_SCREEN_OPTIONS } from '../navigation/screenOptions';
import ClockDisplayScreen from '../screens/ClockDisplayScreen';
import ClockScreen from '../screens/ClockScreen';
import { createTimerStore } from '../stores/timerStore';

export default {
  tab: {
    name: ROUTES.clock,
    component: ClockScreen,
    labelKey: 'clock.title',
    icon: 'clock-outline'
  },
  screens: [
    { name: ROUTES.clockDisplay, component: ClockDisplayScreen, options: FULL_SCREEN_OPTIONS }
  ],
  createStores: (dependencies) => ({ timer: createTimerStore(dependencies) }),
  rootHooks: [useCountdownAlert, useCountdownNotification, useTimerCheckpoints]
};
