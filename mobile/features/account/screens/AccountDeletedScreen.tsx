import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, Card, ConfirmationSheet, Screen, ScreenHeader, Text } from '@/components/ui';
import { DataSummary } from '@/features/sync';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/store';

import { AccountHeading } from '../components/AccountHeading';
import { deleteAllData } from '../deleteAllData';
import { useSession } from '../hooks/useSession';

/** Offers to export or erase this phone's copy of an account that was deleted elsewhere. */
export function AccountDeletedScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { email } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const erasure = useAsyncAction(
    () => dispatch(deleteAllData()),
    'The erase didn’t finish. Try again.',
  );

  return (
    <Screen
      header={<ScreenHeader title="Account" />}
      footer={
        <>
          <Button label="Export this copy" onPress={() => navigation.navigate('ExportData')} />
          <Button
            label="Erase this copy"
            variant="outline"
            isLoading={erasure.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Card>
        <AccountHeading
          icon="person-remove-outline"
          tone="warning"
          title="This account was deleted"
        >
          <Text variant="rowTitle">{email}</Text> and its backup are gone. This phone still has a
          copy, which won’t upload again.
        </AccountHeading>
      </Card>
      <DataSummary title="Still on this phone" />
      <ConfirmationSheet
        title="Erase this copy?"
        message="The account’s records and photos will be removed from this phone. There is no backup to restore them from."
        confirmLabel="Erase everything"
        cancelLabel="Keep it for now"
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={erasure.run}
      />
    </Screen>
  );
}
