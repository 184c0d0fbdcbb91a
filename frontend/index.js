import { registerRootComponent } from 'expo';
import { App } from './App';
import { deviceServices } from './src/services/device/deviceServices';
import { createPushGateway } from './src/services/device/pushGateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
if (!apiUrl || !contactEmail) {
  throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_CONTACT_EMAIL must be set for bundling.');
}

// Not part of `deviceServices`: importing expo-notifications throws in Expo Go on Android.
const pushGateway = createPushGateway();

const services = { ...deviceServices, apiUrl, contactEmail, pushGateway };

registerRootComponent(() => <App services={services} />);
