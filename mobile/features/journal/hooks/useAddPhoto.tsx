import { type ReactElement, useState } from 'react';

import { useToast } from '@/components/ui';
import { clientCollection, type Person, PhotoConsentSheet } from '@/features/people';
import { importJournalPhoto, photoCollection, usePhotoPicker } from '@/features/photos';
import { useCommit } from '@/hooks/useCommit';
import { formatTimestamp } from '@/lib/dates';
import { deletePhotoFiles } from '@/lib/photoFiles';
import { type PickedPhoto, useServices } from '@/services';
import { putRecord, selectRecord, useAppStore } from '@/store';

interface AddPhotoControls {
  /** Asks for consent if there is none, then for the photo. */
  addPhoto(): void;
  isBusy: boolean;
  /** Render this once in the screen. */
  sheets: ReactElement;
}

export function useAddPhoto(person: Person): AddPhotoControls {
  const services = useServices();
  const store = useAppStore();
  const commit = useCommit();
  const showToast = useToast();
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  async function storePhoto(pickedPhoto: PickedPhoto): Promise<void> {
    const photo = await importJournalPhoto(services, pickedPhoto, person.id);
    // The picker deletes its copy when the screen closes, which the Journal tab never does.
    await services.fileStorage.deleteTemporaryFile(pickedPhoto.uri);
    // Another phone can withdraw consent or delete the client while the camera is open.
    const hasConsent =
      person.isMe ||
      Boolean(selectRecord(store.getState(), clientCollection, person.id)?.photoConsentDate);
    if (hasConsent && (await commit(putRecord(photoCollection, photo)))) {
      showToast({ message: `Photo added for ${formatTimestamp(photo.takenAt)}.` });
      return;
    }
    await deletePhotoFiles(services.fileStorage, photo.uri);
    if (!hasConsent) {
      showToast({
        message: 'That photo wasn’t kept: no photo consent is on file.',
        tone: 'danger',
      });
    }
  }

  const picker = usePhotoPicker({ title: 'Add a photo', onPicked: storePhoto });

  return {
    addPhoto: person.hasPhotoConsent ? picker.chooseSource : () => setIsConsentVisible(true),
    isBusy: picker.isBusy,
    sheets: (
      <>
        <PhotoConsentSheet
          person={person}
          isVisible={isConsentVisible}
          onClose={() => setIsConsentVisible(false)}
          onRecorded={picker.chooseSource}
        />
        {picker.sheets}
      </>
    ),
  };
}
