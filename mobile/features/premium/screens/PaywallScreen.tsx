import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { Paywall } from '../components/Paywall';

/** Returns to the screen that opened it as soon as the user has premium. */
export function PaywallScreen(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const closeScreen = useCallback(() => {
    if (isFocused) navigation.goBack();
  }, [isFocused, navigation]);
  return <Paywall onUnlocked={closeScreen} />;
}
