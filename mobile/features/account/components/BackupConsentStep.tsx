import type { ReactElement } from 'react';

import { Button, Screen, ScreenHeader, Text } from '@/components/ui';
import { DataSummary, useSaveBackupSetting } from '@/features/sync';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useSession } from '../hooks/useSession';
import { AccountHeading } from './AccountHeading';

/** Backup is off until the user agrees here, so leaving any other way uploads nothing. */
export function BackupConsentStep({ onDone }: { onDone: () => void }): ReactElement {
  const { email } = useSession();
  const saveBackupSetting = useSaveBackupSetting();
  const consent = useAsyncAction(async () => {
    if (await saveBackupSetting(true)) onDone();
  });

  return (
    <Screen
      header={<ScreenHeader title="Backup" onBack={onDone} />}
      footer={
        <>
          <Button label="Back up my data" onPress={consent.run} isLoading={consent.isPending} />
          <Button label="Keep on this phone" variant="outline" onPress={onDone} />
        </>
      }
    >
      <AccountHeading icon="cloud-upload-outline" title="Back up to your account?">
        Nothing uploads until you say so. You’re signed in as{' '}
        <Text variant="rowTitle">{email}</Text>
      </AccountHeading>
      <DataSummary title="What will upload" />
      <Text variant="secondary" className="px-1">
        Every tool works either way, and you can change this in Profile.
      </Text>
    </Screen>
  );
}
