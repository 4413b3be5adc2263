import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createApp } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { BaseRecord } from '@/store';
import {
  buildGuestStorage,
  getRecordPrefix,
  GUEST_OWNER_ID,
  OWNER_KEY,
} from '@/store/storageFormat';

import { buildProfile } from './builders/people';
import { createFakeServices, type FakeServices } from './fakeServices';

interface RenderOptions {
  /** Stored records by collection name. The profile defaults to a licensed Texan. */
  records?: Record<string, readonly BaseRecord[]>;
  services?: FakeServices;
}

async function launchApp(services: FakeServices) {
  const App = createApp(services);
  await render(<App />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return services;
}

/** Launches the whole app as a guest. */
export async function renderApp({ records, services = createFakeServices() }: RenderOptions = {}) {
  await AsyncStorage.multiSet(buildGuestStorage({ profile: [buildProfile()], ...records }));
  return launchApp(services);
}

/** Launches the app again on the same storage and files. */
export async function restartApp(services: FakeServices) {
  await screen.unmount();
  return launchApp(services);
}

export async function openScreen(name: string, params?: object) {
  await act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

export async function setOnline(services: FakeServices, isOnline: boolean) {
  services.server.isReachable = isOnline;
  await act(() => services.connectivity.setOnline(isOnline));
}

/** Returns what storage holds for the current owner. */
export async function readStoredRecords(collectionName: string) {
  const ownerId = (await AsyncStorage.getItem(OWNER_KEY)) ?? GUEST_OWNER_ID;
  const prefix = `${getRecordPrefix(ownerId)}${collectionName}:`;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = await AsyncStorage.multiGet(keys);
  return pairs.map(([, value]) => JSON.parse(value!).data).filter((data) => data !== null);
}
