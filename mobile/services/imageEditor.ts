import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

import { convertDisplayP3ToSrgb } from '@/lib/rgb';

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
  /** Returns the RGBA bytes of `rectangle` in sRGB, row by row. It must lie inside the image. */
  readPixels(uri: string, rectangle: PixelRectangle): Promise<Uint8Array>;
}

const JPEG_QUALITY = 0.9;

/** A decoded camera photo holds about 50 MB of native memory until it is released. */
async function releaseAfter<Resource extends { release(): void }, Result>(
  resource: Resource,
  task: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  try {
    return await task(resource);
  } finally {
    resource.release();
  }
}

async function saveJpeg(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<ImageResult> {
  return releaseAfter(await context.renderAsync(), (image) =>
    image.saveAsync({ ...options, format: SaveFormat.JPEG }),
  );
}

/** Android scales bilinearly, which turns fine texture into noise beyond a factor of two. */
function listReductionSides(originalSide: number, finalSide: number): number[] {
  return originalSide > finalSide
    ? [...listReductionSides(originalSide, 2 * finalSide), finalSide]
    : [];
}

/** An ICC profile stores its name in ASCII or in UTF-16. */
function hasDisplayP3Profile(jpegBinary: string): boolean {
  return jpegBinary.replaceAll('\0', '').includes('Display P3');
}

export const deviceImageEditor: ImageEditor = {
  resizeImage: (uri, maxSide) =>
    releaseAfter(ImageManipulator.manipulate(uri), async (context) => {
      // Rendering applies the EXIF orientation, which can swap width and height.
      await releaseAfter(await context.renderAsync(), async ({ width, height }) => {
        for (const side of listReductionSides(Math.max(width, height), maxSide)) {
          context.resize(width >= height ? { width: side } : { height: side });
        }
      });
      return saveJpeg(context, { compress: JPEG_QUALITY });
    }),

  async readPixels(uri, rectangle) {
    const { base64 = '' } = await releaseAfter(ImageManipulator.manipulate(uri), (context) =>
      saveJpeg(context.crop(rectangle), { compress: 1, base64: true }),
    );
    const jpegBinary = atob(base64);
    const bytes = Uint8Array.from(jpegBinary, (character) => character.charCodeAt(0));
    const pixels = decode(bytes, { useTArray: true }).data;
    // A crop keeps the color space of an iPhone photo, and jpeg-js ignores color profiles.
    return hasDisplayP3Profile(jpegBinary) ? convertDisplayP3ToSrgb(pixels) : pixels;
  },
};
