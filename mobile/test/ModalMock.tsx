import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Unlike React Native's own mock, calls `onDismiss` after it hides, as the iOS modal does. */
export default function ModalMock({ visible, onDismiss, children }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? <View>{children}</View> : null;
}
