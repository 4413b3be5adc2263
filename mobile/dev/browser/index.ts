import { enableScreens } from 'react-native-screens';

import { deviceConnectivity } from '@/services/connectivity';
import { deviceHaptics } from '@/services/haptics';
import { deviceImageEditor } from '@/services/imageEditor';
import type { NativeServices } from '@/services/native';
import { deviceSystemLinks } from '@/services/systemLinks';

import { browserArchivePicker } from './archivePicker';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFaceCounter } from './faceCounter';
import { browserFileStorage } from './fileStorage';
import { browserPhotoPicker, browserReminders, grantAllPermissions } from './permissions';
import { browserSharing, browserPrinter } from './sharing';
import { browserTextRecognizer } from './textRecognizer';

// A phone detaches inactive screens by default. In a browser they would stay focusable.
enableScreens();

export const browserServices: NativeServices = {
  archivePicker: browserArchivePicker,
  connectivity: deviceConnectivity,
  DateTimePicker: BrowserDateTimePicker,
  faceCounter: browserFaceCounter,
  fileStorage: browserFileStorage,
  haptics: deviceHaptics,
  imageEditor: deviceImageEditor,
  photoPicker: browserPhotoPicker,
  printer: browserPrinter,
  reminders: browserReminders,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  sharing: browserSharing,
  systemLinks: { ...deviceSystemLinks, openSettings: grantAllPermissions },
  textRecognizer: browserTextRecognizer,
};
