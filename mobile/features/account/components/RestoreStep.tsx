import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button, ErrorState, Screen, Text, useTheme } from '@/components/ui';
import { OFFLINE_MESSAGE } from '@/lib/api';
import { formatCount } from '@/lib/text';
import { syncRequested, useAppDispatch, useAppSelector } from '@/store';

import { AccountHeading } from './AccountHeading';

/** Waits for the account's records, so that the app does not ask again for a stored profile. */
export function RestoreStep({ onDone }: { onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { hasPulled, receivedRecordCount, tasks } = useAppSelector((state) => state.sync);
  const { errorMessage, isRunning } = tasks.records;

  useEffect(() => {
    if (hasPulled) onDone();
  }, [hasPulled, onDone]);

  if (errorMessage !== null && !isRunning) {
    const isOffline = errorMessage === OFFLINE_MESSAGE;
    return (
      <Screen footer={<Button label="Continue for now" variant="outline" onPress={onDone} />}>
        <ErrorState
          isOffline={isOffline}
          message={
            isOffline
              ? 'You’re signed in. Your backup arrives as soon as you’re connected.'
              : errorMessage
          }
          onRetry={() => dispatch(syncRequested({ isFromUser: true }))}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <View className="flex-1 justify-center gap-4">
        <AccountHeading icon="cloud-download-outline" title="Restoring your backup">
          Your records come first. Photos download as you view them.
        </AccountHeading>
        <ActivityIndicator aria-label="Restoring" color={colors.primary} />
        <Text variant="secondary" aria-live="polite" className="text-center">
          {receivedRecordCount > 0
            ? `${formatCount(receivedRecordCount, 'item')} so far`
            : 'Connecting'}
        </Text>
      </View>
    </Screen>
  );
}
