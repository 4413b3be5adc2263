import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores touches just after it mounts. Wrap a button that replaces another in the same position,
 * which would otherwise receive the second half of a double tap.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View testID="double-tap-guard" pointerEvents={isBlocking ? 'box-only' : 'auto'}>
      {children}
    </View>
  );
}
