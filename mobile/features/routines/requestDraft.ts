import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '@/lib/api';
import { addCalendarDays, type CalendarDate } from '@/lib/dates';
import { redactDiseaseNames } from '@/lib/diseaseFilter';

import { createStep } from './rules/createStep';
import type { RoutineDraft, Step } from './schema';

export type DraftRequest = ApiSchemas['GenerateRoutineRequest'];

function convertStep(step: ApiSchemas['DraftStep'], today: CalendarDate): Step {
  return createStep(step.time, {
    product: redactDiseaseNames(step.product),
    action: redactDiseaseNames(step.action),
    weekdays: step.weekdays,
    startDate: step.startAfterDays > 0 ? addCalendarDays(today, step.startAfterDays) : null,
    actives: step.actives.map(redactDiseaseNames),
    instructions: redactDiseaseNames(step.instructions),
    reason: redactDiseaseNames(step.reason),
  });
}

/** Returns a draft that starts `today`, with every text passed through the disease filter. */
export async function requestDraft(
  api: AxiosInstance,
  request: DraftRequest,
  today: CalendarDate,
): Promise<RoutineDraft> {
  const { data } = await api.post<ApiSchemas['RoutineDraft']>('/routines/generate', request);
  return {
    generated: true,
    steps: data.steps.map((step) => convertStep(step, today)),
    botanicalOptions: data.botanicalOptions.map((step) => convertStep(step, today)),
    notes: [...new Set(data.notes.map(redactDiseaseNames))],
  };
}
