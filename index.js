import './polyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { createPhoneServices } from './services/phoneServices';

const services = createPhoneServices();

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
