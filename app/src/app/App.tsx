import { type ReactNode, useState } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PlatformServicesContext } from '../hooks/usePlatformServices';
import type { PlatformServices } from '../platform/PlatformServices';
import { createAppStore } from '../store';
import { AppContent } from './AppContent';
import { ThemeProvider } from './ThemeProvider';

export function App({ services }: { services: PlatformServices }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <PlatformServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <ThemeProvider>
            <AppContent />
          </ThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </PlatformServicesContext>
  );
}
