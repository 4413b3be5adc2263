import type { Feature } from '@/lib/feature';

import { RoutineReminders } from './components/RoutineReminders';
import { completionCollection, pastScheduleCollection, routineCollection } from './schema';
import { RoutineBuilderScreen } from './screens/RoutineBuilderScreen';
import { RoutineGeneratorScreen } from './screens/RoutineGeneratorScreen';
import { type RoutineParams, RoutineScreen } from './screens/RoutineScreen';
import { RoutinesScreen } from './screens/RoutinesScreen';

export const routinesFeature = {
  collections: [routineCollection, pastScheduleCollection, completionCollection],
  screens: {
    Routine: {
      screen: RoutineScreen,
      // Each routine gets its own editor, so a tapped reminder cannot replace unsaved edits.
      getId: ({ params }: { params?: Partial<RoutineParams> }): string | undefined =>
        params?.routineId,
    },
    RoutineBuilder: RoutineBuilderScreen,
    RoutineGenerator: RoutineGeneratorScreen,
    Routines: RoutinesScreen,
  },
  Effects: RoutineReminders,
} satisfies Feature;
