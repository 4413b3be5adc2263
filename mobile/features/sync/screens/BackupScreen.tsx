import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  ConfirmationSheet,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SummaryCard,
  SwitchRow,
  Text,
} from '@/components/ui';
import { syncRequested, useAppDispatch } from '@/store';

import { describeBackupStatus, formatBackupTime } from '../backupStatus';
import { DataSummary } from '../components/DataSummary';
import { useBackupFacts } from '../hooks/useBackupFacts';
import { useSaveBackupSetting } from '../hooks/useSaveBackupSetting';

function formatWaitingCount(count: number): string {
  return count === 0 ? 'Up to date' : `${count} waiting`;
}

export function BackupScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const saveBackupSetting = useSaveBackupSetting();
  const [isConfirming, setIsConfirming] = useState(false);
  const facts = useBackupFacts();
  const { hasSession, isEnabled, isOnline, lastBackupAt, pendingWork, sync } = facts;
  const status = describeBackupStatus(facts);

  function renderAction(): ReactElement {
    if (!hasSession)
      return <Button label="Sign in again" onPress={() => navigation.navigate('SignIn')} />;
    if (!isEnabled) return <Button label="Turn on backup" onPress={() => setIsConfirming(true)} />;
    return (
      <Button
        label="Back up now"
        isDisabled={!isOnline}
        isLoading={sync.tasks.records.isRunning || sync.tasks.photos.isRunning}
        onPress={() => dispatch(syncRequested({ isFromUser: true }))}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Backup" />} footer={renderAction()}>
      <SummaryCard>
        <View className="flex-row items-center gap-4" aria-live="polite">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-primary-tint">
            <Icon name={status.icon} size={30} color="primary" />
          </View>
          <View className="flex-1 gap-1">
            <Text variant="subheading">{status.title}</Text>
            <Text variant="secondary">{status.detail}</Text>
          </View>
        </View>
      </SummaryCard>
      <ListGroup title="Status">
        <ListRow
          icon="document-text-outline"
          title="Changes"
          value={formatWaitingCount(pendingWork.changeCount)}
        />
        <ListRow
          icon="images-outline"
          tone="tertiary"
          title="Photos"
          value={formatWaitingCount(pendingWork.photoCount + pendingWork.photoDeletionCount)}
        />
        <ListRow
          icon="time-outline"
          tone="info"
          title="Last full backup"
          subtitle={lastBackupAt ? formatBackupTime(lastBackupAt) : 'None yet'}
        />
      </ListGroup>
      <ListGroup title="This phone">
        <SwitchRow
          title="Back up to my account"
          subtitle="Uploads by itself when you have a connection"
          isChecked={isEnabled}
          onChange={(isChecked) =>
            isChecked ? setIsConfirming(true) : void saveBackupSetting(false)
          }
        />
      </ListGroup>
      <Text variant="secondary" className="px-1">
        Sign in on another phone or tablet to get everything back. Photos download as you view them.
        Turning backup off keeps what is already in your account.
      </Text>
      <ConfirmationSheet
        title="Back up to your account?"
        message="Everything below uploads to your account, and so does what you add later."
        tone="primary"
        icon="cloud-upload-outline"
        confirmLabel="Back up my data"
        cancelLabel="Keep on this phone"
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void saveBackupSetting(true)}
      >
        <DataSummary title="What will upload" />
      </ConfirmationSheet>
    </Screen>
  );
}
