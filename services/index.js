import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import accelerometer from './accelerometer';
import analytics from './analytics';
import billing from './billing';
import dialogs from './dialogs';
import display from './display';
import encoder from './encoder';
import files from './files';
import haptics from './haptics';
import links from './links';
import microphone from './microphone';
import notifications from './notifications';
import photos from './photos';
import sharing from './sharing';
import speech from './speech';
import splashScreen from './splashScreen';

export default function createDeviceServices() {
  return {
    accelerometer,
    analytics,
    billing,
    createId: randomUUID,
    dialogs,
    display,
    encoder,
    files,
    haptics,
    links,
    microphone,
    notifications,
    photos,
    sharing,
    speech,
    splashScreen,
    storage: AsyncStorage
  };
}
