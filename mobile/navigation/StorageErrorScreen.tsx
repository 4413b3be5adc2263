import type { ReactElement } from 'react';

import { ErrorState, Screen } from '@/components/ui';
import type { StorageStatus } from '@/store';

interface StorageErrorScreenProps {
  status: StorageStatus;
  onRetry: () => void;
}

export function StorageErrorScreen({ status, onRetry }: StorageErrorScreenProps): ReactElement {
  return (
    <Screen>
      {status === 'unsupported_version' ? (
        <ErrorState
          title="Update Lamella"
          message="A newer version of Lamella saved your data. Update the app to open it. Nothing was changed."
        />
      ) : (
        <ErrorState
          title="Your data didn’t open"
          message="Nothing was erased. Free up some space on this phone, then try again."
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
