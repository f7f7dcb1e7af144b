import * as Linking from 'expo-linking';

export default {
  openSettings: Linking.openSettings,
  openUrl: Linking.openURL,

  /** Calls `listener(url)` with the link that launched the app, if any, and with each later one. */
  subscribe(listener) {
    function deliverUrl(url) {
      // expo-linking remembers the latest URL, which the next subscriber would receive again.
      Linking.clearInitialURL();
      listener(url);
    }

    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) deliverUrl(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
    return () => subscription.remove();
  }
};
