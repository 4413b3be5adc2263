import type { FaceCounter } from './faceCounter';

const mockNativeModule = { initialize: jest.fn(), detectFaces: jest.fn() };

jest.mock(
  '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule',
  () => mockNativeModule,
);

const URI = 'file:///cache/photo.jpg';
let faceCounter: FaceCounter;

beforeEach(() => {
  mockNativeModule.detectFaces.mockReset().mockResolvedValue({ faces: [] });
  // The library logs each native error.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.isolateModules(() => {
    faceCounter = require('./faceCounter').deviceFaceCounter;
  });
  // Importing the library initializes a detector with its default options.
  mockNativeModule.initialize.mockClear();
});

it.each([0, 1, 3])('counts %d faces', async (faceCount) => {
  mockNativeModule.detectFaces.mockResolvedValue({ faces: Array(faceCount).fill({}) });

  expect(await faceCounter.countFaces(URI)).toBe(faceCount);
  expect(mockNativeModule.detectFaces).toHaveBeenCalledWith(URI);
});

it('returns null, not 0, when detection fails', async () => {
  mockNativeModule.detectFaces.mockRejectedValue(new Error('Model is not downloaded'));

  expect(await faceCounter.countFaces(URI)).toBeNull();
});

it('initializes one accurate detector for all photos', async () => {
  await faceCounter.countFaces(URI);
  await faceCounter.countFaces(URI);

  expect(mockNativeModule.initialize.mock.calls).toEqual([[{ performanceMode: 'accurate' }]]);
});

it('initializes again after a failure', async () => {
  mockNativeModule.detectFaces.mockRejectedValueOnce(new Error('Face detector not initialized'));

  await faceCounter.countFaces(URI);
  await faceCounter.countFaces(URI);

  expect(mockNativeModule.initialize).toHaveBeenCalledTimes(2);
});
