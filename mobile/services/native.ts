import { deviceArchivePicker } from './archivePicker';
import { deviceConnectivity } from './connectivity';
import { DeviceDateTimePicker } from './dateTimePicker';
import { deviceFaceCounter } from './faceCounter';
import { deviceFileStorage } from './fileStorage';
import { deviceHaptics } from './haptics';
import { deviceImageEditor } from './imageEditor';
import { devicePhotoPicker } from './photoPicker';
import { devicePrinter } from './printer';
import { createDeviceReminders } from './reminders';
import { deviceSecureStorage } from './secureStorage';
import { deviceSharing } from './sharing';
import { deviceSystemLinks } from './systemLinks';
import { deviceTextRecognizer } from './textRecognizer';
import type { Services } from './types';

/** The services that need no server, store account or Firebase project. */
export type NativeServices = Omit<Services, 'api' | 'billing' | 'crashReporter'>;

export function createNativeServices(): NativeServices {
  return {
    archivePicker: deviceArchivePicker,
    connectivity: deviceConnectivity,
    DateTimePicker: DeviceDateTimePicker,
    faceCounter: deviceFaceCounter,
    fileStorage: deviceFileStorage,
    haptics: deviceHaptics,
    imageEditor: deviceImageEditor,
    photoPicker: devicePhotoPicker,
    printer: devicePrinter,
    reminders: createDeviceReminders(),
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    systemLinks: deviceSystemLinks,
    textRecognizer: deviceTextRecognizer,
  };
}
