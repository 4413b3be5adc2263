import { useState, type ReactElement } from 'react';

import { ConfirmationSheet, ListRow } from '@/components/ui';
import {
  countPendingWork,
  formatPendingWork,
  hasPendingWork,
  type PendingWork,
} from '@/features/sync';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/store';

import { signOut } from '../signOut';

function describeSignOut(pendingWork: PendingWork): string {
  const effect =
    'Your records are hidden on this phone and your reminders stop until you sign in again.';
  return hasPendingWork(pendingWork)
    ? `${effect} Not backed up yet, and kept only on this phone: ${formatPendingWork(pendingWork)}.`
    : effect;
}

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [message, setMessage] = useState('');
  const action = useAsyncAction(() => dispatch(signOut()), 'We couldn’t sign you out. Try again.');

  function confirmSignOut(): void {
    setMessage(describeSignOut(dispatch(countPendingWork())));
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <ConfirmationSheet
        title="Sign out?"
        message={message}
        tone="primary"
        icon="log-out-outline"
        confirmLabel="Sign out now"
        cancelLabel="Stay signed in"
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={action.run}
      />
    </>
  );
}
