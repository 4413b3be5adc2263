import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { ArchivePicker } from './archivePicker';
import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FaceCounter } from './faceCounter';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { ImageEditor } from './imageEditor';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { Reminders } from './reminders';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { SystemLinks } from './systemLinks';
import type { TextRecognizer } from './textRecognizer';

/** Everything outside the app that it talks to. An entry point passes one of these to `createApp`. */
export interface Services {
  api: AxiosInstance;
  archivePicker: ArchivePicker;
  billing: Billing;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  faceCounter: FaceCounter;
  fileStorage: FileStorage;
  haptics: Haptics;
  imageEditor: ImageEditor;
  photoPicker: PhotoPicker;
  printer: Printer;
  reminders: Reminders;
  secureStorage: SecureStorage;
  sharing: Sharing;
  systemLinks: SystemLinks;
  textRecognizer: TextRecognizer;
}
