import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, ListRow } from '@/components/ui';
import { useEntitlement } from '@/features/premium';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '@/lib/api';
import { createId } from '@/lib/ids';

interface GenerateCardProps {
  personId: string;
  /** The routine whose editor receives the draft. Without it, the draft opens as a new routine. */
  routineId?: string;
}

export function GenerateCard({ personId, routineId }: GenerateCardProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isPremium } = useEntitlement();
  const description = isPremium ? 'A full draft, yours to edit' : 'Premium · a draft to edit';

  return (
    <Card padding="none" tone={isOnline ? undefined : 'neutral'} className="px-4 py-1">
      <ListRow
        title="Generate clinical routine"
        subtitle={isOnline ? description : OFFLINE_MESSAGE}
        icon={isOnline ? 'sparkles' : 'cloud-offline-outline'}
        tone="accent"
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('RoutineGenerator', { personId, routineId: routineId ?? createId() })
        }
      />
    </Card>
  );
}
