import * as Notifications from 'expo-notifications';
import { z } from 'zod';

const reminderTargetSchema = z.object({
  screen: z.string(),
  params: z.record(z.string(), z.string()).optional(),
});

/** The route that a tap on a reminder opens. */
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export type ReminderTrigger =
  | { type: 'date'; date: Date }
  | { type: 'daily'; hour: number; minute: number }
  /** `weekday` is 0 for Sunday, as in `Date.getDay`. */
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface Reminder {
  title: string;
  body: string;
  trigger: ReminderTrigger;
  target: ReminderTarget;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Prompts the user if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Makes `reminders` the only scheduled reminders of `group`. iOS keeps 64 in total. */
  replaceReminders(group: string, reminders: readonly Reminder[]): Promise<void>;
  /** Cancels every scheduled reminder and dismisses the delivered ones. */
  cancelAllReminders(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
}

const CHANNEL_ID = 'reminders';

function toNotificationTrigger(trigger: ReminderTrigger): Notifications.NotificationTriggerInput {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'date':
      return { ...trigger, type: DATE, channelId: CHANNEL_ID };
    case 'daily':
      return { ...trigger, type: DAILY, channelId: CHANNEL_ID };
    case 'weekly':
      return { ...trigger, type: WEEKLY, weekday: trigger.weekday + 1, channelId: CHANNEL_ID };
  }
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceReminders(group: string, reminders: readonly Reminder[]): Promise<void> {
  const prefix = `${group}:`;
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (reminders.length > 0) await createChannel();
  for (const [index, { title, body, trigger, target }] of reminders.entries()) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${prefix}${index}`,
      content: { title, body, data: target },
      trigger: toNotificationTrigger(trigger),
    });
  }
}

async function cancelAllReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (target: ReminderTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const target = reminderTargetSchema.safeParse(response?.notification.request.content.data);
    if (!target.success) return;
    Notifications.clearLastNotificationResponse();
    listener(target.data);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Changes run one at a time, or an earlier replacement could schedule after a cancellation.
  let lastChange = Promise.resolve();
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    lastChange = lastChange.then(change, change);
    return lastChange;
  }

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission,
    replaceReminders: (group, reminders) => enqueueChange(() => replaceReminders(group, reminders)),
    cancelAllReminders: () => enqueueChange(cancelAllReminders),
    subscribeToTaps,
  };
}
