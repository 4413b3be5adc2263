export { PersonRoutines } from './components/PersonRoutines';
export { StreakCard } from './components/StreakCard';
export { TodayRoutine } from './components/TodayRoutine';
export { routinesFeature } from './feature';
export { useDailyProgress } from './hooks/useRoutines';
export type { DayProgress } from './rules/progress';
export {
  type Completion,
  type PastSchedule,
  type Routine,
  routineCollection,
  type Step,
} from './schema';
