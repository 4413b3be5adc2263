import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';

/** Replaces a screen whose photo was deleted, for example on another phone. */
export function MissingPhotoScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        illustration="search"
        title="This photo was deleted"
        message="It’s no longer in the journal."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
