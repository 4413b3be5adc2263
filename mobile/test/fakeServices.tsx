import { View } from 'react-native';

import type { DateTimePickerProps, Reminder, ReminderTarget, Services } from '@/services';
import { unavailableBilling } from '@/services/billing';

import { FakeFileStorage } from './FakeFileStorage';
import { FakeServer } from './FakeServer';

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeReminders() {
  const scheduledByGroup = new Map<string, readonly Reminder[]>();
  const listeners = new Set<(target: ReminderTarget) => void>();
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    async replaceReminders(group: string, reminders: readonly Reminder[]) {
      scheduledByGroup.set(group, reminders);
    },
    cancelAllReminders: jest.fn(async () => scheduledByGroup.clear()),
    subscribeToTaps(listener: (target: ReminderTarget) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getScheduled: () => [...scheduledByGroup.values()].flat(),
    tapReminder: ({ target }: Reminder) => listeners.forEach((listener) => listener(target)),
  };
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

export function createFakeServices(server = new FakeServer()) {
  const fileStorage = new FakeFileStorage();
  const services = {
    api: server.client,
    archivePicker: { pickArchive: jest.fn().mockResolvedValue(null) },
    billing: unavailableBilling,
    connectivity: createFakeConnectivity(),
    crashReporter: { recordError: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    faceCounter: { countFaces: jest.fn().mockResolvedValue(1) },
    fileStorage,
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
    imageEditor: {
      resizeImage: jest.fn(async (uri: string, maxSide: number) => ({
        uri: fileStorage.addTemporaryFile(fileStorage.readUri(uri)),
        width: maxSide * 0.75,
        height: maxSide,
      })),
      readPixels: jest.fn(),
    },
    photoPicker: {
      pickPhoto: jest.fn().mockImplementation(async () => ({
        status: 'picked',
        photo: { uri: fileStorage.addTemporaryFile('picked photo'), takenAt: null },
      })),
      getPendingPhoto: jest.fn().mockResolvedValue(null),
    },
    printer: {
      createPdf: jest.fn(async (html: string, fileName: string) =>
        fileStorage.addTemporaryFile(html, fileName),
      ),
    },
    reminders: createFakeReminders(),
    secureStorage: createFakeSecureStorage(),
    sharing: { shareFile: jest.fn().mockResolvedValue(undefined) },
    systemLinks: {
      openSettings: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
    },
    textRecognizer: { recognizeText: jest.fn().mockResolvedValue('') },
  } satisfies Services;
  return { ...services, server };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
