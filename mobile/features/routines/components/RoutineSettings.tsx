import { type ReactElement, useState } from 'react';

import {
  ConfirmationSheet,
  ListGroup,
  ListRow,
  Notice,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { useCommit } from '@/hooks/useCommit';
import { formatCount } from '@/lib/text';

import { useConcurrentRoutines, useReminderPlan, useRoutineHistory } from '../hooks/useRoutines';
import { updateRoutine } from '../records';
import type { Routine } from '../schema';

const MAX_NAME_LENGTH = 40;

/** How other routines affect this one. */
export function RoutineNotices({ routine }: { routine: Routine }): ReactElement {
  const commit = useCommit();
  const history = useRoutineHistory();
  const concurrentRoutines = useConcurrentRoutines(routine);
  const { skippedRoutineIds } = useReminderPlan();

  return (
    <>
      {concurrentRoutines.map((other) => (
        <Notice
          key={other.id}
          tone="neutral"
          message={`Your other routine, “${other.name}”, is active too. The steps of both are due each day.`}
          action={{
            label: 'Pause that routine',
            onPress: () => commit(...updateRoutine(other, { ...other, isPaused: true }, history)),
          }}
        />
      ))}
      {skippedRoutineIds.includes(routine.id) && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title="These reminders aren’t scheduled"
          message="This phone can’t hold any more. Turn off another routine’s reminders to make room."
        />
      )}
    </>
  );
}

interface RoutineSettingsProps {
  routine: Routine;
  defaultName: string;
  onChange: (fields: Partial<Routine>) => void;
  onPrint: () => void;
  /** Undefined for a routine that has not been saved. */
  onDelete: (() => void) | undefined;
}

export function RoutineSettings({
  routine,
  defaultName,
  onChange,
  onPrint,
  onDelete,
}: RoutineSettingsProps): ReactElement {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <>
      <TextField
        label="Routine name"
        placeholder={defaultName}
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={routine.name}
        onChangeText={(name) => onChange({ name })}
      />
      <ListGroup>
        <ListRow
          title="Print home-care plan"
          subtitle="One page to print or share"
          icon="print-outline"
          onPress={onPrint}
        />
        <SwitchRow
          title="Pause routine"
          subtitle="Nothing due, no reminders"
          icon="pause-outline"
          tone="info"
          isChecked={routine.isPaused}
          onChange={(isPaused) => onChange({ isPaused })}
        />
        {onDelete && (
          <ListRow
            title="Delete routine"
            titleColor="danger"
            icon="trash-outline"
            tone="danger"
            hasChevron={false}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ListGroup>
      {onDelete && (
        <ConfirmationSheet
          title="Delete this routine?"
          message={`Its ${formatCount(routine.steps.length, 'step')} and any reminders go with it. This can’t be undone.`}
          confirmLabel="Delete routine"
          isVisible={isConfirmingDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
          onConfirm={onDelete}
        />
      )}
    </>
  );
}
