import '@mediapipe/face_mesh';

import type { FaceCounter } from '@/services';

// The package exports to `this`, which under Metro is the global object.
declare const FaceMesh: typeof import('@mediapipe/face_mesh').FaceMesh;

const MAX_FACE_COUNT = 4;

async function runFaceMesh(uri: string): Promise<number> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  // An instance tracks faces from one image to the next, so each photo gets its own.
  // `public/face-mesh` links to the files in the npm package, so nothing loads from a CDN.
  const faceMesh = new FaceMesh({ locateFile: (fileName) => `/face-mesh/${fileName}` });
  let faceCount = 0;
  faceMesh.setOptions({ maxNumFaces: MAX_FACE_COUNT });
  faceMesh.onResults(({ multiFaceLandmarks }) => {
    faceCount = multiFaceLandmarks.length;
  });
  await faceMesh.send({ image }).finally(() => faceMesh.close());
  return faceCount;
}

export const browserFaceCounter: FaceCounter = {
  countFaces: (uri) =>
    runFaceMesh(uri).catch((error: unknown) => {
      console.warn('Face mesh could not run:', error);
      return null;
    }),
};
