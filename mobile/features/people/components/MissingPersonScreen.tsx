import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';

/** Replaces a screen whose client was deleted, for example on another phone. */
export function MissingPersonScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        illustration="search"
        title="This client was deleted"
        message="Their photos, notes and routines went with them."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
