import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';

import { describeBackupStatus } from '../backupStatus';
import { useBackupFacts } from '../hooks/useBackupFacts';

export function BackupRow(): ReactElement {
  const navigation = useNavigation();
  const { title, detail, icon, tone } = describeBackupStatus(useBackupFacts());
  return (
    <ListRow
      title={title}
      subtitle={detail}
      icon={icon}
      tone={tone}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
