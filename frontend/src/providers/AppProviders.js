import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/overlays/ToastHost';
import { ServicesContext } from '../hooks/useServices';
import { CrashScreen } from '../screens/crash/CrashScreen';
import { queryClient } from '../services/queryClient';
import { NavigationProvider } from './NavigationProvider';
import { SheetProvider } from './SheetProvider';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <NavigationProvider>
                  <SheetProvider>{children}</SheetProvider>
                </NavigationProvider>
              </QueryClientProvider>
            </ServicesContext>
            <ToastHost />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
