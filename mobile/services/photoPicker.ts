import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary copy that still has its metadata. */
  uri: string;
  /** ISO 8601 timestamp from the EXIF data, or null when there is none. */
  takenAt: string | null;
}

export type PhotoPickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the photo that was picked while Android had killed the app, if there is one. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
}

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true, quality: 1 };

/** Parses EXIF's `YYYY:MM:DD HH:mm:ss`, which is a local time. */
function parseExifTimestamp(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  const instant = new Date(value.replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T'));
  return Number.isNaN(instant.getTime()) ? null : instant.toISOString();
}

function toPickedPhoto({ uri, exif }: ImagePickerAsset): PickedPhoto {
  return { uri, takenAt: parseExifTimestamp(exif?.DateTimeOriginal ?? exif?.DateTime) };
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const isCamera = source === 'camera';
    const requestPermission = isCamera
      ? requestCameraPermissionsAsync
      : requestMediaLibraryPermissionsAsync;
    const launchPicker = isCamera ? launchCameraAsync : launchImageLibraryAsync;

    const permission = await requestPermission();
    if (!permission.granted) return { status: 'denied' };
    const result = await launchPicker(PICKER_OPTIONS);
    const asset = result.assets?.[0];
    return asset ? { status: 'picked', photo: toPickedPhoto(asset) } : { status: 'cancelled' };
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? toPickedPhoto(asset) : null;
  },
};
