import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '../hooks/useSession';

/** Opens the screen that explains a session that has ended. */
export function SessionEffects(): null {
  const navigation = useNavigation();
  const { status } = useSession();

  useEffect(() => {
    if (status === 'expired') navigation.navigate('SignIn');
    if (status === 'account_deleted') navigation.navigate('AccountDeleted');
  }, [navigation, status]);
  return null;
}
