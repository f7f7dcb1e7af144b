import { registerRootComponent } from 'expo';
import App from './App';
import createDeviceServices from './services';

const services = createDeviceServices();
services.splashScreen.preventAutoHide();

registerRootComponent(() => <App services={services} />);
