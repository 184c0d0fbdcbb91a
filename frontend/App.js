import { preventAutoHideAsync } from 'expo-splash-screen';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppProviders } from './src/providers/AppProviders';
import { StartupGate } from './src/providers/StartupGate';

preventAutoHideAsync();

/** `services` holds `apiUrl`, `contactEmail`, `pushGateway` and the adapters of `deviceServices`. */
export function App({ services }) {
  return (
    <StartupGate services={services}>
      <AppProviders services={services}>
        <RootNavigator />
      </AppProviders>
    </StartupGate>
  );
}
