import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';

import { buildPixels } from '@/test/builders/pixels';

import { deviceImageEditor } from './imageEditor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const URI = 'file:///cache/photo.heic';
const RECTANGLE = { originX: 10, originY: 20, width: 1, height: 1 };

function mockImage(width: number, height: number, jpeg = Buffer.alloc(0)) {
  const savedFile = { uri: 'file:///cache/saved.jpg', base64: jpeg.toString('base64') };
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => savedFile) };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

function encodePixel(hex: string) {
  return Buffer.from(encode({ data: buildPixels(hex), width: 1, height: 1 }, 100).data);
}

/** Inserts an APP2 segment after the start-of-image marker. */
function addProfileName(jpeg: Buffer, name: string) {
  const payload = Buffer.concat([
    Buffer.from('ICC_PROFILE\0'),
    Buffer.from(name, 'utf16le').swap16(),
  ]);
  const header = Buffer.from([0xff, 0xe2, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

function measureLargestError(pixels: Uint8Array, expectedHex: string) {
  return Math.max(
    ...[...buildPixels(expectedHex)].map((byte, index) => Math.abs(byte - pixels[index]!)),
  );
}

describe('resizeImage', () => {
  it.each([
    [2000, 1500, [{ width: 1024 }]],
    [1500, 2000, [{ height: 1024 }]],
    [6000, 8000, [{ height: 4096 }, { height: 2048 }, { height: 1024 }]],
  ])('reduces %d × %d by at most half a step', async (width, height, expectedSizes) => {
    const { context } = mockImage(width, height);

    await deviceImageEditor.resizeImage(URI, 1024);

    expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
  });

  it('encodes a small image again without enlarging it', async () => {
    const { context, image } = mockImage(1024, 600);

    await deviceImageEditor.resizeImage(URI, 1024);

    expect(context.resize).not.toHaveBeenCalled();
    expect(image.saveAsync).toHaveBeenCalledWith({ compress: 0.9, format: 'jpeg' });
  });

  it('releases every native object when saving fails', async () => {
    const { context, image } = mockImage(4000, 3000);
    image.saveAsync.mockRejectedValue(new Error('Disk full'));

    await expect(deviceImageEditor.resizeImage(URI, 1024)).rejects.toThrow('Disk full');

    expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

describe('readPixels', () => {
  it('decodes the cropped rectangle', async () => {
    const { context } = mockImage(1, 1, encodePixel('#C69265'));

    const pixels = await deviceImageEditor.readPixels(URI, RECTANGLE);

    expect(context.crop).toHaveBeenCalledWith(RECTANGLE);
    expect(measureLargestError(pixels, '#C69265')).toBeLessThanOrEqual(2);
  });

  it('converts Display P3 to sRGB', async () => {
    mockImage(1, 1, addProfileName(encodePixel('#BE946C'), 'Display P3'));

    const pixels = await deviceImageEditor.readPixels(URI, RECTANGLE);

    expect(measureLargestError(pixels, '#C69265')).toBeLessThanOrEqual(2);
  });
});
