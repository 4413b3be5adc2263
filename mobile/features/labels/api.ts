import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '@/lib/api';
import { redactDiseaseNames } from '@/lib/diseaseFilter';

import type { LabelEntry } from './schema';

export async function parseLabel(api: AxiosInstance, text: string): Promise<LabelEntry[]> {
  const request: ApiSchemas['ParseLabelRequest'] = { text };
  const { data } = await api.post<ApiSchemas['ParsedLabel']>('/labels/parse', request);
  return data.ingredients.map((entry) => ({ ...entry, text: redactDiseaseNames(entry.text) }));
}
