import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// App and the services are required late: in a browser, Skia must load before App's modules run,
// and some device services throw on import.
function registerApp(services) {
  const { default: App } = require('../App');
  registerRootComponent(() => <App services={services} />);
}

if (Platform.OS === 'web') {
  import('./browser/loadSkia')
    .then(({ loadSkia }) => loadSkia())
    .then(() => registerApp(require('./browser').createBrowserServices()));
} else {
  registerApp(require('./phoneServices').createPhoneServices());
}
