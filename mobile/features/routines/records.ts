import { formatPossessive, type Person } from '@/features/people';
import { ME_ID } from '@/features/profile';
import { pickChangedFields } from '@/lib/changedFields';
import type { CalendarDate } from '@/lib/dates';
import { deleteRecord, patchRecord, putRecord, type RecordChange } from '@/store';

import type { RoutineHistory } from './rules/progress';
import {
  pastScheduleCollection,
  type Routine,
  routineCollection,
  scheduledStepSchema,
} from './schema';

export function getDefaultName(person: Person): string {
  return person.isMe ? 'My routine' : `${formatPossessive(person)} routine`;
}

export function createRoutine(id: string, person: Person, today: CalendarDate): Routine {
  return {
    id,
    ownerId: person.id,
    name: getDefaultName(person),
    steps: [],
    generated: false,
    notes: [],
    botanicalOptions: [],
    reminderTimes: { am: null, pm: null },
    isPaused: false,
    createdDate: today,
  };
}

/** Records what `routine` scheduled before today's first change, so past days keep their steps. */
function archiveSchedule(
  routine: Routine,
  { pastSchedules, today }: RoutineHistory,
): RecordChange[] {
  const isArchived = pastSchedules.some(
    ({ routineId, endDate }) => routineId === routine.id && endDate >= today,
  );
  if (routine.ownerId !== ME_ID || routine.createdDate >= today || isArchived) return [];
  return [
    putRecord(pastScheduleCollection, {
      id: `${routine.id}-${today}`,
      routineId: routine.id,
      routineCreatedDate: routine.createdDate,
      endDate: today,
      steps: routine.isPaused ? [] : scheduledStepSchema.array().parse(routine.steps),
    }),
  ];
}

export function updateRoutine(
  saved: Routine,
  edited: Routine,
  history: RoutineHistory,
  initialFields?: Partial<Routine>,
): RecordChange[] {
  const fields = pickChangedFields(saved, edited);
  const patch = patchRecord(routineCollection, saved.id, fields, initialFields);
  return 'steps' in fields || 'isPaused' in fields
    ? [...archiveSchedule(saved, history), patch]
    : [patch];
}

export function deleteRoutine(saved: Routine, history: RoutineHistory): RecordChange[] {
  return [...archiveSchedule(saved, history), deleteRecord(routineCollection, saved.id)];
}
