import { useMemo } from 'react';

import type { SkinProfile } from '@/features/profile';
import { useToday } from '@/hooks/clock';

import { checkRoutine, type RoutineWarning } from '../rules/checks';
import type { Routine } from '../schema';
import { useConcurrentRoutines } from './useRoutines';

export function useWarnings(routine: Routine, profile: SkinProfile): RoutineWarning[] {
  const { steps } = routine;
  const concurrentRoutines = useConcurrentRoutines(routine);
  const today = useToday();
  return useMemo(() => {
    const otherSteps = concurrentRoutines.flatMap((other) => other.steps);
    return checkRoutine({ steps, otherSteps, profile, today });
  }, [concurrentRoutines, profile, steps, today]);
}
