import { RNMLKitFaceDetector } from '@infinitered/react-native-mlkit-face-detection';

export interface FaceCounter {
  /** Returns null when the check could not run. */
  countFaces(uri: string): Promise<number | null>;
}

export const deviceFaceCounter: FaceCounter = {
  async countFaces(uri) {
    const deferInitialization = true;
    const detector = new RNMLKitFaceDetector({ performanceMode: 'accurate' }, deferInitialization);
    await detector.initialize();
    // The library catches native errors and returns undefined.
    const result = await detector.detectFaces(uri);
    return result?.faces.length ?? null;
  },
};
