import type { FaceCounter } from '@/services';

export const browserFaceCounter: FaceCounter = { countFaces: async () => null };
