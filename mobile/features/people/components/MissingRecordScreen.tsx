import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';

interface MissingRecordScreenProps {
  title: string;
  message: string;
}

/** Replaces a screen whose record was deleted, for example on another phone. */
export function MissingRecordScreen(props: MissingRecordScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        {...props}
        illustration="search"
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
