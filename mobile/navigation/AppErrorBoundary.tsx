import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmptyState, Screen } from '@/components/ui';
import { useServices } from '@/services';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="That screen stopped working. Everything you saved is still here."
        action={{ label: 'Go to Home', icon: 'home-outline', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** A reset mounts `children` again, which returns the navigator to its first screen. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.recordError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
