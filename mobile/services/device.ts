import Constants from 'expo-constants';

import { createApiClient } from '@/lib/api';

import { unavailableBilling } from './billing';
import { createCrashlyticsReporter } from './crashReporter';
import { createNativeServices } from './native';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    ...createNativeServices(),
    api: createApiClient(Constants.expoConfig?.extra?.apiUrl),
    billing: unavailableBilling,
    crashReporter: createCrashlyticsReporter(),
  };
}
