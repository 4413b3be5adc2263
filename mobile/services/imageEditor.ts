import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface PixelRectangle {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export interface ImageEditor {
  /**
   * Writes a temporary JPEG that is upright, has no metadata, and is at most `maxSide` pixels on
   * its long side. A smaller image is not enlarged.
   */
  resizeImage(uri: string, maxSide: number): Promise<ImageFile>;
  /** Returns the RGBA bytes of `rectangle`, row by row. */
  readPixels(uri: string, rectangle: PixelRectangle): Promise<Uint8Array>;
}

const JPEG_QUALITY = 0.9;

async function saveJpeg(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ ...options, format: SaveFormat.JPEG });
  } finally {
    // A decoded camera photo holds about 50 MB of native memory until it is released.
    image.release();
    context.release();
  }
}

export const deviceImageEditor: ImageEditor = {
  async resizeImage(uri, maxSide) {
    const context = ImageManipulator.manipulate(uri);
    // Rendering applies the EXIF orientation, which can swap width and height.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxSide) {
      context.resize(width >= height ? { width: maxSide } : { height: maxSide });
    }
    return saveJpeg(context, { compress: JPEG_QUALITY }).finally(() => original.release());
  },

  async readPixels(uri, rectangle) {
    const context = ImageManipulator.manipulate(uri).crop(rectangle);
    const { base64 = '' } = await saveJpeg(context, { compress: 1, base64: true });
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return decode(bytes, { useTArray: true }).data;
  },
};
