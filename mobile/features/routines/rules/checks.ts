import { type Contraindication, contraindicationLabels } from '@/constants/skin';
import type { SkinProfile } from '@/features/profile';
import type { CalendarDate } from '@/lib/dates';
import { routineRules } from '@/lib/routineRules';

import type { Step } from '../schema';
import { type ClassifiedStep, classifyStep, findSensitivityMatch, isPrescription } from './actives';
import { createStep } from './createStep';
import { buildConflictFix, buildRemovalFix, findConflictReason, type Fix } from './fixes';
import { hasStarted, patchStep, timeDetails } from './steps';
import {
  EVERY_DAY,
  formatWeekdays,
  isEveryDay,
  listUsedWeekdays,
  subtractWeekdays,
} from './weekdays';

const PRESCRIBER_ADVICE = 'Talk to the prescriber about this.';

export interface RoutineWarning {
  kind: 'contraindication' | 'sensitivity' | 'conflict' | 'sunscreen';
  title: string;
  message: string;
  /** Null when only a prescription could change. */
  fix: Fix | null;
}

export interface CheckInput {
  steps: readonly Step[];
  /** Steps of other routines that are used on the same days. No fix changes them. */
  otherSteps: readonly Step[];
  profile: Pick<SkinProfile, 'sensitivities' | 'contraindications'>;
  today: CalendarDate;
}

/** Returns the warnings for a routine, the most serious kinds first. */
export function checkRoutine({ steps, otherSteps, profile, today }: CheckInput): RoutineWarning[] {
  const ownSteps = steps.map(classifyStep);
  const allSteps = [...ownSteps, ...otherSteps.map(classifyStep)];
  const contraindications = profile.contraindications ?? [];
  const warnings = [
    ...contraindications.flatMap((key) => checkContraindication(ownSteps, key)),
    ...(profile.sensitivities ?? []).flatMap((text) => checkSensitivity(ownSteps, text)),
    ...checkConflicts(ownSteps, allSteps),
    ...checkSunscreen(ownSteps, allSteps, contraindications, today),
  ];
  return warnings.map((warning) =>
    warning.fix ? warning : { ...warning, message: `${warning.message} ${PRESCRIBER_ADVICE}` },
  );
}

export function checkContraindication(
  steps: readonly ClassifiedStep[],
  contraindication: Contraindication,
): RoutineWarning[] {
  const { omits, reason, prescribedClass } = routineRules.contraindications[contraindication];
  const prescribedStep = steps.find(
    (step) => prescribedClass && step.classes.has(prescribedClass) && isPrescription(step),
  );
  return steps.flatMap((step) => {
    const classId = omits.find((id) => step.labelClasses.has(id));
    if (!classId || step === prescribedStep) return [];
    return {
      kind: 'contraindication',
      title: contraindicationLabels[contraindication],
      message: `${step.product} has ${routineRules.classes[classId]?.label}. ${reason}`,
      fix: buildRemovalFix(step),
    };
  });
}

function checkSensitivity(steps: readonly ClassifiedStep[], sensitivity: string): RoutineWarning[] {
  return steps.flatMap((step) => {
    const matchedName = findSensitivityMatch(step, sensitivity);
    if (!matchedName) return [];
    return {
      kind: 'sensitivity',
      title: `Sensitivity: ${sensitivity}`,
      message: `${step.product} (${timeDetails[step.time].noun}) lists “${matchedName}”.`,
      fix: buildRemovalFix(step),
    };
  });
}

/** `allSteps` must start with `ownSteps`. */
function checkConflicts(
  ownSteps: readonly ClassifiedStep[],
  allSteps: readonly ClassifiedStep[],
): RoutineWarning[] {
  return ownSteps.flatMap((first, index) =>
    allSteps.slice(index + 1).flatMap((second) => {
      const reason = findConflictReason(first, second);
      const sharedDays = first.weekdays.filter((day) => second.weekdays.includes(day));
      if (!reason || sharedDays.length === 0) return [];
      const isInRoutine = ownSteps.includes(second);
      return {
        kind: 'conflict',
        title: `${first.product} and ${second.product} share ${formatWeekdays(sharedDays)}`,
        message: isInRoutine ? reason : `${reason} ${second.product} is in another routine.`,
        fix: buildConflictFix(isInRoutine ? [second, first] : [first], sharedDays, allSteps),
      };
    }),
  );
}

function isMorningSunscreen(step: ClassifiedStep): boolean {
  return step.time === 'am' && step.classes.has('sunscreen');
}

function buildSunscreenFix(sunscreen: Step | undefined): Fix {
  if (sunscreen) {
    return {
      label: `Use ${sunscreen.product} every day`,
      apply: (steps) => patchStep(steps, sunscreen.id, { weekdays: EVERY_DAY, startDate: null }),
    };
  }
  return {
    label: 'Add morning sunscreen',
    apply: (steps) => [
      ...steps,
      createStep('am', { product: 'Sunscreen SPF 30+', action: 'Protect' }),
    ],
  };
}

function checkSunscreen(
  ownSteps: readonly ClassifiedStep[],
  allSteps: readonly ClassifiedStep[],
  contraindications: readonly Contraindication[],
  today: CalendarDate,
): RoutineWarning[] {
  const activeStep = ownSteps.find((step) =>
    routineRules.sunscreenRequiredBy.some((id) => step.classes.has(id)),
  );
  if (!activeStep && !contraindications.includes('prescription_retinoid')) return [];

  const sunscreens = allSteps.filter((step) => isMorningSunscreen(step) && hasStarted(step, today));
  const missingDays = subtractWeekdays(EVERY_DAY, listUsedWeekdays(sunscreens));
  if (missingDays.length === 0) return [];
  return [
    {
      kind: 'sunscreen',
      title: isEveryDay(missingDays)
        ? 'No morning sunscreen'
        : `No sunscreen on ${formatWeekdays(missingDays)}`,
      message: `${activeStep?.product ?? 'A prescription retinoid'} makes skin more sensitive to the sun, even on the days between uses.`,
      fix: buildSunscreenFix(
        ownSteps.find((step) => isMorningSunscreen(step) && !isPrescription(step)),
      ),
    },
  ];
}
