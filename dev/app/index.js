import { App } from '@salgak/frontend/App';
import { deviceServices } from '@salgak/frontend/src/services/device/deviceServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { getApiUrl } from './apiUrl';
import { browserServices } from './browserServices';

const services = {
  ...(Platform.OS === 'web' ? browserServices : deviceServices),
  apiUrl: getApiUrl(),
};

registerRootComponent(() => <App services={services} />);
