import type { ApiSchemas } from '@/lib/api';
import { redactDiseaseNames } from '@/lib/diseaseFilter';
import type { Services } from '@/services';

import type { Measurement } from './schema';

export async function requestAnalysis(
  { api, fileStorage }: Services,
  imageUri: string,
): Promise<Measurement> {
  const form = await fileStorage.createPhotoForm(imageUri);
  const { data } = await api.post<ApiSchemas['SkinAnalysis']>('/analysis', form);
  return { ...data, notes: [...new Set(data.notes.map(redactDiseaseNames))] };
}
