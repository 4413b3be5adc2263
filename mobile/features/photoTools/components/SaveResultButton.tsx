import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, useToast } from '@/components/ui';
import { formatPossessive, type Person } from '@/features/people';
import { importJournalPhoto, photoCollection } from '@/features/photos';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { getTimestamp } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { deletePhotoFiles } from '@/lib/photoFiles';
import { useServices } from '@/services';
import { putRecord, type RecordChange } from '@/store';

import type { PhotoTool, ToolPhoto } from '../hooks/usePhotoTool';
import type { PhotoResult } from '../schema';
import { ConsentGate } from './ConsentGate';

interface SaveResultButtonProps {
  tool: PhotoTool;
  photo: ToolPhoto;
  buildChange: (fields: PhotoResult) => RecordChange;
}

/** Stores the photo and its result in the person's journal, both or neither, and closes the tool. */
export function SaveResultButton({
  tool: { person, guardRef },
  photo,
  buildChange,
}: SaveResultButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const services = useServices();
  const commit = useCommit();
  const showToast = useToast();

  async function saveResult(owner: Person): Promise<boolean> {
    const journalPhoto = await importJournalPhoto(services, photo.original, owner.id);
    const isSaved = await commit(
      putRecord(photoCollection, journalPhoto),
      buildChange({ id: createId(), photoId: journalPhoto.id, createdAt: getTimestamp() }),
    );
    if (isSaved)
      showToast({ message: `Saved to ${formatPossessive(owner)} journal`, tone: 'success' });
    else await deletePhotoFiles(services.fileStorage, journalPhoto.uri);
    return isSaved;
  }

  const { save, isSaving } = useSaveAndLeave(saveResult, () => {
    guardRef.current?.allowLeaving();
    navigation.goBack();
  });

  if (!person) return null;
  return (
    <ConsentGate person={person}>
      <Button
        label={`Save to ${formatPossessive(person)} journal`}
        isLoading={isSaving}
        onPress={() => save(person)}
      />
    </ConsentGate>
  );
}
