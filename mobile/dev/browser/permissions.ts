import type { PhotoPicker, PhotoSource, Reminders } from '@/services';
import { devicePhotoPicker } from '@/services/photoPicker';

/** Set this localStorage key to a list such as `camera,library,reminders` to preview a denial. */
const DENIED_PERMISSIONS_KEY = 'dev.deniedPermissions';

function isDenied(permission: PhotoSource | 'reminders'): boolean {
  return localStorage.getItem(DENIED_PERMISSIONS_KEY)?.includes(permission) ?? false;
}

/** Stands in for a visit to the phone's Settings. */
export async function grantAllPermissions(): Promise<void> {
  localStorage.removeItem(DENIED_PERMISSIONS_KEY);
}

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: async (source) =>
    isDenied(source) ? { status: 'denied' } : devicePhotoPicker.pickPhoto(source),
  getPendingPhoto: async () => null,
};

export const browserReminders: Reminders = {
  hasPermission: async () => !isDenied('reminders'),
  requestPermission: async () => !isDenied('reminders'),
  replaceReminders: async (group, reminders) =>
    console.info(`Reminders: group=${group}`, reminders),
  cancelAllReminders: async () => console.info('Reminders cancelled'),
  subscribeToTaps: () => () => {},
};
