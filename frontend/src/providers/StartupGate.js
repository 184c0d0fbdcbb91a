import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { monitorAppFocus, monitorConnectivity } from '../services/connectivity';
import { prepareApp } from '../services/prepareApp';

/** Keeps the splash screen up, and `children` unmounted, until `prepareApp` has finished. */
export function StartupGate({ services, children }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    prepareApp(services).then(() => setIsReady(true));
  }, [services]);

  useEffect(() => monitorConnectivity(services.apiUrl), [services]);
  useEffect(() => monitorAppFocus(), []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}
