import './global.css';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createPersistOptions, createQueryClient } from '@/lib/queryClient';
import { AppShell } from '@/navigation/AppShell';
import { collections } from '@/navigation/features';
import { type Services, ServicesContext } from '@/services';
import { createStore } from '@/store';

export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const store = createStore({ services, collections });
  const queryClient = createQueryClient(services.connectivity);
  const persistOptions = createPersistOptions(services.fileStorage);

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                <AppShell />
              </PersistQueryClientProvider>
            </StoreProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
