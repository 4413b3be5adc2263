import { RNMLKitFaceDetector } from '@infinitered/react-native-mlkit-face-detection';

export interface FaceCounter {
  /** `uri` is an upright image. Returns null when the check could not run. */
  countFaces(uri: string): Promise<number | null>;
}

const DEFER_INITIALIZATION = true;

const detector = new RNMLKitFaceDetector({ performanceMode: 'accurate' }, DEFER_INITIALIZATION);

export const deviceFaceCounter: FaceCounter = {
  async countFaces(uri) {
    // Each initialization allocates a native detector, which the library never closes on Android.
    if (detector.status === 'init' || detector.status === 'error') await detector.initialize();
    // The library catches native errors and returns undefined.
    const result = await detector.detectFaces(uri);
    return result?.faces.length ?? null;
  },
};
