import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCommit } from '@/hooks/useCommit';
import type { CalendarDate } from '@/lib/dates';
import { useServices } from '@/services';
import { putRecord, selectRecord, useAppStore, useRecord } from '@/store';

import { listDueSteps } from '../rules/progress';
import { completionCollection, type ScheduledStep } from '../schema';
import { useRoutineHistory } from './useRoutines';

export interface ChecklistItem extends ScheduledStep {
  isDone: boolean;
  /** Shown in the row, because a sheet covers the toast. */
  hasSaveFailed: boolean;
  setDone(isDone: boolean): void;
}

/** Returns the user's steps that are due on `date`. */
export function useChecklist(date: CalendarDate): ChecklistItem[] {
  const { haptics } = useServices();
  const store = useAppStore();
  const commit = useCommit();
  const history = useRoutineHistory();
  const completion = useRecord(completionCollection, date);
  const dueSteps = useMemo(() => listDueSteps(history, date), [date, history]);

  const mutation = useMutation({
    // A scope runs its mutations in sequence, so a quick second tap reads the first one's record.
    scope: { id: completionCollection.name },
    async mutationFn({ stepId, isDone }: { stepId: string; isDone: boolean }) {
      const saved = selectRecord(store.getState(), completionCollection, date);
      const otherIds = saved?.stepIds.filter((id) => id !== stepId) ?? [];
      const isSaved = await commit(
        putRecord(completionCollection, {
          id: date,
          stepIds: isDone ? [...otherIds, stepId] : otherIds,
          utcOffsetMinutes: saved?.utcOffsetMinutes ?? -new Date().getTimezoneOffset(),
        }),
      );
      if (isSaved && isDone) haptics.signalSuccess();
      return isSaved;
    },
  });

  return dueSteps.map((step) => ({
    ...step,
    isDone: completion?.stepIds.includes(step.id) ?? false,
    hasSaveFailed: mutation.data === false && mutation.variables.stepId === step.id,
    setDone: (isDone) => mutation.mutate({ stepId: step.id, isDone }),
  }));
}
