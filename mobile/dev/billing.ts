import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Billing } from '@/services';

import { BILLING_OUTCOMES, FakeBilling, type KeyValueStorage } from './FakeBilling';

const COOKIE_MAX_AGE_SECONDS = 400 * 24 * 60 * 60;

/** Survives clearing localStorage and IndexedDB, which is a reinstall in the browser. */
const cookieStorage: KeyValueStorage = {
  getItem: async (key) => new URLSearchParams(document.cookie.replaceAll('; ', '&')).get(key),
  async setItem(key, value) {
    document.cookie = `${key}=${encodeURIComponent(value)}; max-age=${COOKIE_MAX_AGE_SECONDS}`;
  },
};

/** Keeps values on the dev server, because Android erases all of an app's storage with the app. */
function createDevServerStorage(api: AxiosInstance): KeyValueStorage {
  const getPath = (key: string): string =>
    `/dev/storage/${encodeURIComponent(`${Constants.deviceName}.${key}`)}`;
  return {
    getItem: async (key) => (await api.get<{ value: string | null }>(getPath(key))).data.value,
    setItem: async (key, value) => void (await api.put(getPath(key), { value })),
  };
}

export function createDevBilling(api: AxiosInstance): Billing {
  if (Platform.OS === 'web') return new FakeBilling(AsyncStorage, cookieStorage);

  const billing = new FakeBilling(AsyncStorage, createDevServerStorage(api));
  const devClient: typeof import('expo-dev-client') = require('expo-dev-client');
  void devClient.registerDevMenuItems(
    BILLING_OUTCOMES.map((outcome) => ({
      name: `Billing: ${outcome}`,
      callback: () => void billing.setOutcome(outcome),
    })),
  );
  return billing;
}
