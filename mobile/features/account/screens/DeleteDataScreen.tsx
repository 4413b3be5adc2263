import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import {
  Button,
  Card,
  ConfirmationSheet,
  Notice,
  Screen,
  ScreenHeader,
  Text,
  useToast,
} from '@/components/ui';
import { DataSummary } from '@/features/sync';
import { ApiError, isOfflineError, OFFLINE_MESSAGE } from '@/lib/api';
import { useAppDispatch } from '@/store';

import { AccountHeading } from '../components/AccountHeading';
import { deleteAllData } from '../deleteAllData';
import { useSession } from '../hooks/useSession';

function describeFailure(error: Error): { title: string; message: string } {
  if (isOfflineError(error)) {
    return {
      title: OFFLINE_MESSAGE,
      message:
        'We couldn’t reach your account, so nothing on this phone was deleted. Connect and try again.',
    };
  }
  return error instanceof ApiError
    ? { title: 'Nothing on this phone was deleted', message: error.message }
    : {
        title: 'Some data is still on this phone',
        message: 'The deletion didn’t finish. Try again.',
      };
}

export function DeleteDataScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { status, email } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => dispatch(deleteAllData()),
    onSuccess: () => showToast({ message: 'Your data was deleted.' }),
  });
  const scope = email === null ? 'this phone' : 'this phone and our server';

  return (
    <Screen
      header={<ScreenHeader title="Delete all data" />}
      footer={
        <>
          {deletion.error ? <Notice tone="danger" {...describeFailure(deletion.error)} /> : null}
          {status === 'expired' ? (
            <Button label="Sign in to delete" onPress={() => navigation.navigate('SignIn')} />
          ) : (
            <Button
              label="Delete all data"
              variant="danger"
              isLoading={deletion.isPending}
              onPress={() => setIsConfirming(true)}
            />
          )}
          <Button
            label="Export a copy first"
            variant="outline"
            isDisabled={deletion.isPending}
            onPress={() => navigation.navigate('ExportData')}
          />
        </>
      }
    >
      <Card>
        <AccountHeading icon="trash-outline" tone="danger" title="Delete everything?">
          This removes your data from {scope}. It can’t be undone.
        </AccountHeading>
      </Card>
      <DataSummary
        title="What will be deleted"
        tone="danger"
        leadingItems={email === null ? [] : [`Your account and its backup\n${email}`]}
      />
      <Text variant="secondary" className="px-1">
        Your reminders stop too. A subscription continues until you cancel it in your app store. To
        delete an account that is signed out, sign in to it first.
      </Text>
      <ConfirmationSheet
        title="Delete for good?"
        message={`Your records and photos will be removed from ${scope}. We can’t bring them back.`}
        confirmLabel="Delete everything"
        cancelLabel="Keep my data"
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() =>
          deletion.mutate(undefined, {
            onSuccess: () => navigation.dispatch(StackActions.popToTop()),
          })
        }
      />
    </Screen>
  );
}
