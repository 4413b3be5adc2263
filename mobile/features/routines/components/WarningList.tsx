import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice, Text, useToast } from '@/components/ui';
import { formatPossessive, type Person } from '@/features/people';
import { resolveSensitivity } from '@/lib/ingredients';
import { formatCount, formatList } from '@/lib/text';

import type { RoutineWarning } from '../rules/checks';
import type { Fix } from '../rules/fixes';
import type { StepsUpdate } from '../rules/steps';
import type { Step } from '../schema';

const appearances = {
  contraindication: { tone: 'danger' },
  sensitivity: { tone: 'danger' },
  conflict: { tone: 'warning' },
  sunscreen: { tone: 'warning', icon: 'sunny-outline' },
} as const;

/** Says what the checks could not cover, so that silence is not mistaken for a pass. */
function CoverageNotices({
  person,
  steps,
}: Pick<WarningListProps, 'person' | 'steps'>): ReactElement {
  const navigation = useNavigation();
  const unansweredFields = (['contraindications', 'sensitivities'] as const).filter(
    (field) => person[field] === null,
  );
  const textOnlyNames = (person.sensitivities ?? [])
    .filter((text) => resolveSensitivity(text).kind === 'text')
    .map((text) => `“${text}”`);
  const hasRestrictions = Boolean(person.sensitivities?.length || person.contraindications?.length);
  const unscannedCount = steps.filter((step) => step.labelIngredients.length === 0).length;

  return (
    <>
      {unansweredFields.length > 0 && (
        <Notice
          tone="warning"
          title={`Not checked for ${formatList(unansweredFields)}`}
          message={`They are missing from ${formatPossessive(person)} skin profile.`}
          action={{
            label: 'Answer now',
            onPress: () => navigation.navigate('SkinProfile', { personId: person.id }),
          }}
        />
      )}
      {hasRestrictions && unscannedCount > 0 && (
        <Notice
          tone="neutral"
          icon="scan-outline"
          title={`${formatCount(unscannedCount, 'step')} checked by name and actives only`}
          message="Open a step and use a label scan to check its full ingredient list."
        />
      )}
      {textOnlyNames.length > 0 && (
        <Notice
          tone="neutral"
          message={`Not in our library, so matched as text only: ${formatList(textOnlyNames)}.`}
        />
      )}
    </>
  );
}

interface WarningListProps {
  warnings: readonly RoutineWarning[];
  person: Person;
  steps: Step[];
  onChange: (update: StepsUpdate) => void;
}

export function WarningList({ warnings, person, steps, onChange }: WarningListProps): ReactElement {
  const showToast = useToast();

  function applyFix(fix: Fix): void {
    onChange(fix.apply);
    showToast({
      message: 'Steps updated',
      action: { label: 'Undo', onPress: () => onChange(() => steps) },
    });
  }

  return (
    <>
      {warnings.map(({ kind, title, message, fix }, index) => (
        <Notice
          key={index}
          {...appearances[kind]}
          title={title}
          message={message}
          action={fix ? { label: fix.label, onPress: () => applyFix(fix) } : undefined}
        />
      ))}
      <CoverageNotices person={person} steps={steps} />
    </>
  );
}

/** For the pinned footer, because a long routine pushes `WarningList` off the screen. */
export function WarningSummary({
  warnings,
}: Pick<WarningListProps, 'warnings'>): ReactElement | null {
  if (warnings.length === 0) return null;
  return (
    <Text variant="label" color="warning" aria-live="polite" className="text-center">
      {formatCount(warnings.length, 'warning')} under the steps
    </Text>
  );
}
