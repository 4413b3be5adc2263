import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui';
import { createId } from '@/lib/ids';
import { formatCount } from '@/lib/text';

import type { Routine, RoutineDraft } from '../schema';

interface DraftChoiceSheetProps {
  draft: RoutineDraft | undefined;
  routine: Routine;
  onReplace: (draft: RoutineDraft) => void;
}

/** Asks what to do with each `draft` that arrives after the editor has opened. */
export function DraftChoiceSheet({
  draft,
  routine,
  onReplace,
}: DraftChoiceSheetProps): ReactElement | null {
  const navigation = useNavigation();
  const [handledDraft, setHandledDraft] = useState(draft);
  if (!draft) return null;

  return (
    <ActionSheet
      title="Your draft is ready"
      message={`It has ${formatCount(draft.steps.length, 'step')}. Where should they go?`}
      isVisible={draft !== handledDraft}
      onClose={() => setHandledDraft(draft)}
      actions={[
        {
          label: 'Open as a new routine',
          description: 'This one stays as it is',
          icon: 'add',
          onPress: () =>
            navigation.navigate('Routine', {
              routineId: createId(),
              personId: routine.ownerId,
              draft,
            }),
        },
        {
          label: 'Replace the current steps',
          description: `Removes the ${formatCount(routine.steps.length, 'step')} here`,
          icon: 'swap-horizontal',
          isDestructive: true,
          onPress: () => onReplace(draft),
        },
      ]}
    />
  );
}
