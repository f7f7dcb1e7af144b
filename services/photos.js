import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_ADD_ONLY = true;

export default {
  requestPermission: async () => (await requestPermissionsAsync(IS_ADD_ONLY)).granted,
  saveFile: (fileUri) => Asset.create(fileUri)
};
