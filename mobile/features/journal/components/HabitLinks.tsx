import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { ME_ID } from '@/features/profile';

/** The Personal path's daily tools, which a professional's Home does not show. */
export function HabitLinks(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListGroup title="Every day">
      <ListRow
        title="Today’s steps and streak"
        icon="flame-outline"
        tone="tertiary"
        onPress={() => navigate('Routines', { personId: ME_ID })}
      />
      <ListRow
        title="Lifestyle Log"
        icon="checkbox-outline"
        tone="info"
        onPress={() => navigate('LifestyleLog')}
      />
      <ListRow
        title="Insights"
        icon="stats-chart-outline"
        tone="warning"
        onPress={() => navigate('Insights')}
      />
    </ListGroup>
  );
}
