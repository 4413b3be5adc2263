import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, ListGroup, Notice, OptionCard, Text } from '@/components/ui';
import { selectIsBackupEnabled } from '@/features/sync';
import { formatTimestamp } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { useAppSelector } from '@/store';

import type { ImportPreview } from '../importArchive';
import type { ConflictPolicy } from '../planImport';
import { TransferCard } from './TransferCard';

export function hasChanges({ additions, conflicts, restoredPhotoCount }: ImportPreview): boolean {
  return additions.length + conflicts.length + restoredPhotoCount > 0;
}

interface ItemListProps {
  title: string;
  icon: IconName;
  items: readonly string[];
}

function ItemList({ title, icon, items }: ItemListProps): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <ListGroup title={title}>
      {items.map((item) => (
        <View key={item} className="flex-row items-center gap-3 py-3">
          <Icon name={icon} size={20} color="primary" />
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </ListGroup>
  );
}

interface ImportReviewProps {
  preview: ImportPreview;
  policy: ConflictPolicy;
  onChangePolicy: (policy: ConflictPolicy) => void;
}

export function ImportReview({ preview, policy, onChangePolicy }: ImportReviewProps): ReactElement {
  const isBackupEnabled = useAppSelector(selectIsBackupEnabled);
  const { additions, conflicts, restoredPhotoCount, excludedPhotoCount } = preview;
  const { exportedAt, missingPhotos } = preview.archive.manifest;
  const restorations =
    restoredPhotoCount > 0 ? [formatCount(restoredPhotoCount, 'missing photo')] : [];

  return (
    <>
      <TransferCard
        icon="document-text-outline"
        title={`Export from ${formatTimestamp(exportedAt)}`}
        message={
          hasChanges(preview)
            ? 'Nothing has changed yet.'
            : 'There is nothing new to import from this file.'
        }
      />
      {excludedPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(excludedPhotoCount, 'photo')} will be left out`}
          message="The client has no photo consent on this phone. If they have agreed, record it and import again."
        />
      )}
      {missingPhotos.length > 0 && (
        <Notice
          tone="warning"
          title={`This export was made without ${formatCount(missingPhotos.length, 'photo')}`}
          message="Dates and notes are included. Importing a complete export later adds the pictures."
        />
      )}
      <ItemList
        title="Will be added"
        icon="add-circle-outline"
        items={[...additions, ...restorations]}
      />
      <ItemList title="Different on this phone" icon="swap-horizontal-outline" items={conflicts} />
      {conflicts.length > 0 && (
        <View role="radiogroup" aria-label="Version to keep" className="gap-3">
          <OptionCard
            title="Keep this phone’s version"
            subtitle="Changes made here since the export stay"
            isSelected={policy === 'keepLocal'}
            onPress={() => onChangePolicy('keepLocal')}
          />
          <OptionCard
            title="Use the file’s version"
            subtitle="Replaces those records on this phone"
            isSelected={policy === 'useImported'}
            onPress={() => onChangePolicy('useImported')}
          />
        </View>
      )}
      {isBackupEnabled && hasChanges(preview) && (
        <Notice
          tone="info"
          icon="cloud-upload-outline"
          message="What you import is backed up to your account too."
        />
      )}
    </>
  );
}
