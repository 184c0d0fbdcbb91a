import { registerRootComponent } from 'expo';
import { App } from './App';
import { deviceServices } from './src/services/device/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');

const services = { ...deviceServices, apiUrl };

registerRootComponent(() => <App services={services} />);
