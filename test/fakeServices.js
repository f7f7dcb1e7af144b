import { createFakeAccelerometer } from '../dev/fakeAccelerometer';
import { createFakeAnalytics } from '../dev/fakeAnalytics';
import { createFakeBilling } from '../dev/fakeBilling';
import { createFakeDisplay } from '../dev/fakeDisplay';
import { createFakeNotifications } from '../dev/fakeNotifications';
import { createFakePhotos } from '../dev/fakePhotos';
import { createFakeEncoder } from './fakeEncoder';
import { createFakeFiles } from './fakeFiles';
import { createIdGenerator } from './fakeIds';
import { createFakeLinks } from './fakeLinks';
import { createFakeMicrophone } from './fakeMicrophone';
import { createFakeStorage } from './fakeStorage';
import { formatStoredRecords } from './support/storedRecords';

/** `storedValues` seeds the storage, as in formatStoredRecords. Confirmations are accepted. */
export function createFakeServices(storedValues = {}) {
  const files = createFakeFiles();

  return {
    accelerometer: createFakeAccelerometer(),
    analytics: createFakeAnalytics(),
    billing: createFakeBilling(),
    createId: createIdGenerator(),
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    display: createFakeDisplay(),
    encoder: createFakeEncoder(files),
    files,
    haptics: {
      playSelection: jest.fn(),
      playImpact: jest.fn(),
      playSuccess: jest.fn(),
      playWarning: jest.fn()
    },
    links: createFakeLinks(),
    microphone: createFakeMicrophone(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    speech: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    splashScreen: { hide: jest.fn() },
    storage: createFakeStorage(formatStoredRecords(storedValues))
  };
}
