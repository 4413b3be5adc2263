import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');
const picker = jest.mocked(ImagePicker);

function buildResult(exif?: object) {
  return { canceled: false, assets: [{ uri: 'file:///cache/picked.jpg', exif }] };
}

beforeEach(() => {
  jest.resetAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('devicePhotoPicker', () => {
  it('returns the photo that the camera took', async () => {
    picker.launchCameraAsync.mockResolvedValue(buildResult());
    expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({
      status: 'picked',
      photo: { uri: 'file:///cache/picked.jpg', takenAt: null },
    });
  });

  it('reports a denied camera', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('reports a denied library', async () => {
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await devicePhotoPicker.pickPhoto('library')).toEqual({ status: 'denied' });
  });

  it('reports a cancelled pick', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await devicePhotoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['2026:09:12 21:30:00', new Date(2026, 8, 12, 21, 30).toISOString()],
    ['0000:00:00 00:00:00', null],
  ])('reads the EXIF date %s as %s', async (DateTimeOriginal, takenAt) => {
    picker.launchImageLibraryAsync.mockResolvedValue(buildResult({ DateTimeOriginal }));
    expect(await devicePhotoPicker.pickPhoto('library')).toMatchObject({ photo: { takenAt } });
  });

  it('returns the photo that was pending when the app was killed', async () => {
    picker.getPendingResultAsync.mockResolvedValue(buildResult());
    expect(await devicePhotoPicker.getPendingPhoto()).toMatchObject({
      uri: 'file:///cache/picked.jpg',
    });
  });

  it.each([null, { code: 'E_FAILED', message: 'failed' }])(
    'has no pending photo for the result %j',
    async (result) => {
      picker.getPendingResultAsync.mockResolvedValue(result);
      expect(await devicePhotoPicker.getPendingPhoto()).toBeNull();
    },
  );
});
