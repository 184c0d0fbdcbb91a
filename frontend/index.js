import { registerRootComponent } from 'expo';
import { App } from './App';
import { deviceServices } from './src/services/device/deviceServices';
import { createPushGateway } from './src/services/device/pushGateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
if (!apiUrl || !contactEmail) {
  throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_CONTACT_EMAIL must be set for bundling.');
}
// Android allows cleartext traffic for the in-app browser, so it would not refuse an http API.
if (!apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is "${apiUrl}".`);
}

// Not part of `deviceServices`: importing expo-notifications throws in Expo Go on Android.
const pushGateway = createPushGateway();

const services = { ...deviceServices, apiUrl, contactEmail, pushGateway };

registerRootComponent(() => <App services={services} />);
