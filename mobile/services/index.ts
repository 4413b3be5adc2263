// Only types and the context are exported here, so that importing them loads no native module.
export type { ArchivePicker, PickedArchive } from './archivePicker';
export type { Billing, Plan, PurchaseResult, StoreEntitlement } from './billing';
export type { Connectivity } from './connectivity';
export { ServicesContext, useServices } from './context';
export type { CrashReporter } from './crashReporter';
export type { DateTimePickerProps } from './dateTimePicker';
export type { FaceCounter } from './faceCounter';
export type { FileStorage, TemporaryFileWriter } from './fileStorage';
export type { Haptics } from './haptics';
export type { ImageEditor, ImageFile, PixelRectangle } from './imageEditor';
export type { PhotoPicker, PhotoPickResult, PhotoSource, PickedPhoto } from './photoPicker';
export type { Printer } from './printer';
export type { Reminder, Reminders, ReminderTarget, ReminderTrigger } from './reminders';
export type { SecureStorage } from './secureStorage';
export type { SharedFile, Sharing } from './sharing';
export type { SystemLinks } from './systemLinks';
export type { TextRecognizer } from './textRecognizer';
export type { Services } from './types';
