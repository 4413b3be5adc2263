import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';

const defaultPrompt = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
};

export interface DiscardGuardHandle {
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

interface DiscardGuardProps {
  isDirty: boolean;
  prompt?: typeof defaultPrompt;
  ref?: Ref<DiscardGuardHandle>;
}

/** While `isDirty`, asks before the back button, a swipe or any other action removes the screen. */
export function DiscardGuard({
  isDirty,
  prompt = defaultPrompt,
  ref,
}: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useImperativeHandle(ref, () => ({
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  }));

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      {...prompt}
      icon="create-outline"
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
