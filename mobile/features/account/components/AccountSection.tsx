import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { BackupRow } from '@/features/sync';

import { useSession } from '../hooks/useSession';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const email = session.email ?? undefined;
  const openSignIn = (): void => navigation.navigate('SignIn');

  if (session.status === 'guest') {
    return (
      <ListGroup title="Account">
        <ListRow
          icon="log-in-outline"
          title="Sign in"
          subtitle="Your work is only on this phone"
          onPress={openSignIn}
        />
      </ListGroup>
    );
  }
  if (session.status === 'account_deleted') {
    return (
      <ListGroup title="Account">
        <ListRow
          icon="person-remove-outline"
          tone="warning"
          title="Account deleted"
          subtitle="Export or erase this phone’s copy"
          onPress={() => navigation.navigate('AccountDeleted')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup title="Account">
      {session.isSignedIn ? (
        <ListRow icon="person-outline" title="Signed in" subtitle={email} />
      ) : (
        <ListRow
          icon="log-in-outline"
          tone="warning"
          title="Sign in again"
          subtitle={email}
          onPress={openSignIn}
        />
      )}
      <BackupRow />
      <SignOutRow />
    </ListGroup>
  );
}
