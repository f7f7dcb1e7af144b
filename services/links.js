import * as Linking from 'expo-linking';

export default {
  openSettings: Linking.openSettings,
  openUrl: Linking.openURL
};
