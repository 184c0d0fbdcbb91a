import { App } from '@salgak/frontend/App';
import { deviceServices } from '@salgak/frontend/src/services/device/deviceServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { getApiUrl } from './apiUrl';
import { browserServices } from './browserServices';
import { FakeNotificationBanner } from './FakeNotificationBanner';
import { createFakePushGateway } from './fakePushGateway';

const apiUrl = getApiUrl();

// Browser tests configure and drive the gateway through these two globals.
const pushGateway = createFakePushGateway({ apiUrl, ...globalThis.fakePushOptions });
globalThis.fakePushGateway = pushGateway;

// The default on phones. Without it, a browser keeps the controls of inactive tabs focusable.
enableScreens();

const services = {
  ...(Platform.OS === 'web' ? browserServices : deviceServices),
  apiUrl,
  contactEmail: 'help@salgak.example',
  pushGateway,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <FakeNotificationBanner pushGateway={pushGateway} />
  </>
));
