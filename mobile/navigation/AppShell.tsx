import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { ThemeProvider, ToastProvider, useTheme } from '@/components/ui';
import { fontAssets } from '@/constants/fonts';
import { restoreSession } from '@/features/account';
import {
  openStorage,
  selectAppearance,
  selectStorageStatus,
  useAppDispatch,
  useAppSelector,
} from '@/store';

import { AppErrorBoundary } from './AppErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { StorageErrorScreen } from './StorageErrorScreen';

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Keeps the splash screen up until fonts, stored records and the session have loaded. */
export function AppShell(): ReactElement | null {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const storageStatus = useAppSelector(selectStorageStatus);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [hasLoadedData, setHasLoadedData] = useState(false);
  const isReady = hasLoadedData && (areFontsLoaded || fontError !== null);

  const loadData = useCallback(async () => {
    await dispatch(openStorage());
    await dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    void loadData().finally(() => setHasLoadedData(true));
  }, [loadData]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  // Pickers, keyboards and the share sheet follow the native color scheme, not the theme.
  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  if (!isReady) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      <ToastProvider>
        <AppErrorBoundary>
          {storageStatus === 'ready' ? (
            <RootNavigator />
          ) : (
            <StorageErrorScreen status={storageStatus} onRetry={loadData} />
          )}
        </AppErrorBoundary>
      </ToastProvider>
    </ThemeProvider>
  );
}
