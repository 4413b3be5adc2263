import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/ui';
import { useProfile } from '@/features/profile';

import { classifyStep } from '../rules/actives';
import { checkContraindication } from '../rules/checks';
import type { Routine } from '../schema';

/** Warns beside the checklist, because the profile can change long after the editor was open. */
export function ContraindicationNotice({ routine }: { routine: Routine }): ReactElement | null {
  const navigation = useNavigation();
  const { contraindications } = useProfile();
  const { id, steps, isPaused } = routine;
  const warning = useMemo(
    () =>
      contraindications?.flatMap((key) => checkContraindication(steps.map(classifyStep), key))[0],
    [contraindications, steps],
  );
  if (!warning || isPaused) return null;

  return (
    <Notice
      tone="danger"
      title={warning.title}
      message={warning.message}
      action={{
        label: 'Review routine',
        onPress: () => navigation.navigate('Routine', { routineId: id }),
      }}
    />
  );
}
