import * as Notifications from 'expo-notifications';

import { createDeviceReminders, type Reminder } from './reminders';

const mockScheduled = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  scheduleNotificationAsync: async (request) => mockScheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockScheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockScheduled.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    title: 'Title',
    body: 'Body',
    trigger: { type: 'daily', hour: 8, minute: 0 },
    target: { screen: 'CeuTracker' },
    ...overrides,
  };
}

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  mockScheduled.clear();
});

describe('device reminders', () => {
  it('replaces the reminders of one group only', async () => {
    const reminders = createDeviceReminders();
    await reminders.replaceReminders('renewal', [buildReminder(), buildReminder()]);
    await reminders.replaceReminders('routines', [buildReminder()]);
    await reminders.replaceReminders('renewal', [buildReminder()]);
    expect([...mockScheduled.keys()]).toEqual(['routines:0', 'renewal:0']);
  });

  it('numbers Sunday as 1 for the library', async () => {
    const trigger = { type: 'weekly', weekday: 0, hour: 21, minute: 30 } as const;
    await createDeviceReminders().replaceReminders('routines', [buildReminder({ trigger })]);
    expect(mockScheduled.get('routines:0').trigger).toMatchObject({ type: 'weekly', weekday: 1 });
  });

  it('leaves nothing when a cancellation follows an unfinished replacement', async () => {
    const reminders = createDeviceReminders();
    await Promise.all([
      reminders.replaceReminders('renewal', [buildReminder()]),
      reminders.cancelAllReminders(),
    ]);
    expect(mockScheduled.size).toBe(0);
  });

  it('reports a denied permission', async () => {
    jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue({ granted: false });
    expect(await createDeviceReminders().requestPermission()).toBe(false);
  });

  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValue(buildResponse({ screen: 'CeuTracker' }));
    createDeviceReminders().subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[{ screen: 'CeuTracker' }]]);
  });

  it('ignores a tap on a notification without a target', () => {
    const listener = jest.fn();
    createDeviceReminders().subscribeToTaps(listener);
    const [emitResponse] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
      .lastCall!;
    emitResponse(buildResponse({}));
    expect(listener).not.toHaveBeenCalled();
  });
});
