import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export default {
  shareText: (message) => Share.share({ message }),
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType })
};
