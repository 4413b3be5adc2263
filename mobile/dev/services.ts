import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApiClient } from '@/lib/api';
import type { Services } from '@/services';
import type { NativeServices } from '@/services/native';

import { createDevBilling } from './billing';

const DEV_SERVER_PORT = 8080;
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the computer that served this bundle. */
function getDevApiUrl(): string {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

function createPlatformServices(): NativeServices {
  // Each side throws at import on the other platform, so only one is loaded.
  return isBrowser
    ? require('./browser').browserServices
    : require('@/services/native').createNativeServices();
}

export function createDevServices(): Services {
  const api = createApiClient(getDevApiUrl());
  return {
    ...createPlatformServices(),
    api,
    billing: createDevBilling(api),
    crashReporter: { recordError: (error) => console.warn('Recorded error:', error) },
  };
}
