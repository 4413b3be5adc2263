import { type ReactElement, useState } from 'react';

import { ConfirmationSheet, IconButton } from '@/components/ui';
import { useCommit } from '@/hooks/useCommit';
import { deleteRecord } from '@/store';

import { formatHours } from '../rules/wording';
import { type CeuEntry, ceuEntryCollection } from '../schema';

interface DeleteEntryButtonProps {
  entry: CeuEntry;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entry, onDeleted }: DeleteEntryButtonProps): ReactElement {
  const commit = useCommit();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photoPhrase = entry.certificatePhotoUri ? ' and certificate photo' : '';

  async function deleteEntry(): Promise<void> {
    if (await commit(deleteRecord(ceuEntryCollection, entry.id))) onDeleted();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Delete" onPress={() => setIsSheetVisible(true)} />
      <ConfirmationSheet
        title="Delete this entry?"
        message={`Its ${formatHours(entry.hours)}${photoPhrase} will be removed from your tracker.`}
        confirmLabel="Delete entry"
        cancelLabel="Keep it"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onConfirm={deleteEntry}
      />
    </>
  );
}
