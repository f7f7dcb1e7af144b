import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import haptics from '../../services/haptics';
import speech from '../../services/speech';
import splashScreen from '../../services/splashScreen';
import { createDevelopmentBilling } from '../developmentBilling';
import { createFakeAccelerometer } from '../fakeAccelerometer';
import { createFakeAnalytics } from '../fakeAnalytics';
import { createFakeDisplay } from '../fakeDisplay';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakePhotos } from '../fakePhotos';
import { browserDialogs } from './dialogs';
import { createBrowserEncoder } from './encoder';
import { createBrowserFiles } from './files';
import { createBrowserLinks } from './links';
import { createBrowserMicrophone } from './microphone';
import { browserSharing } from './sharing';

const SHAKE_KEY = 's';

/** Also exposes the services as `window.dotglow`, for the console and the browser tests. */
export function createBrowserServices() {
  const files = createBrowserFiles();
  const services = {
    accelerometer: createFakeAccelerometer(),
    analytics: createFakeAnalytics(),
    billing: createDevelopmentBilling(),
    createId: randomUUID,
    dialogs: browserDialogs,
    display: createFakeDisplay(),
    encoder: createBrowserEncoder(files),
    files,
    haptics,
    links: createBrowserLinks(),
    microphone: createBrowserMicrophone(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    sharing: browserSharing,
    speech,
    splashScreen,
    storage: AsyncStorage
  };

  window.addEventListener('keydown', (event) => {
    if (event.key === SHAKE_KEY) services.accelerometer.emitShake();
  });
  window.dotglow = services;
  return services;
}
