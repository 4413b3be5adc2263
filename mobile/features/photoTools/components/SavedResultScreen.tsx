import { useNavigation } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useState } from 'react';

import { ConfirmationSheet, IconButton, Notice, Screen, ScreenHeader, Text } from '@/components/ui';
import { MissingRecordScreen, usePerson } from '@/features/people';
import { type Photo, photoCollection, usePhotoUri } from '@/features/photos';
import { useCommit } from '@/hooks/useCommit';
import { formatTimestamp } from '@/lib/dates';
import { type Collection, deleteRecord, useRecord } from '@/store';

import type { PhotoResult } from '../schema';

export interface SavedReportProps<Result> {
  result: Result;
  photo: Photo;
  /** Undefined while the photo is not on this phone. */
  photoUri: string | undefined;
}

interface SavedResultProps<Result> {
  result: Result;
  photo: Photo;
  Report: ComponentType<SavedReportProps<Result>>;
}

function SavedResult<Result>({ result, photo, Report }: SavedResultProps<Result>): ReactElement {
  const person = usePerson(photo.clientId);
  const { status, uri } = usePhotoUri(photo, 'full');
  return (
    <>
      <Text variant="secondary" className="-my-1 text-center">
        {person?.name} · {formatTimestamp(photo.takenAt)}
      </Text>
      {status === 'unavailable' && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="The photo isn’t on this phone yet."
        />
      )}
      <Report result={result} photo={photo} photoUri={uri} />
    </>
  );
}

interface SavedResultScreenProps<Result extends PhotoResult> {
  title: string;
  collection: Collection<Result>;
  resultId: string;
  Report: ComponentType<SavedReportProps<Result>>;
}

export function SavedResultScreen<Result extends PhotoResult>({
  title,
  collection,
  resultId,
  Report,
}: SavedResultScreenProps<Result>): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const result = useRecord(collection, resultId);
  const photo = useRecord(photoCollection, result?.photoId);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteResult(): Promise<void> {
    if (await commit(deleteRecord(collection, resultId))) navigation.goBack();
  }

  if (!result || !photo) {
    return (
      <MissingRecordScreen
        title="This result was deleted"
        message="It’s no longer in the journal."
      />
    );
  }

  const deleteButton = (
    <IconButton icon="trash-outline" label="Delete result" onPress={() => setIsConfirming(true)} />
  );
  return (
    <Screen header={<ScreenHeader title={title} trailing={deleteButton} />}>
      <SavedResult result={result} photo={photo} Report={Report} />
      <ConfirmationSheet
        title="Delete this result?"
        message="Its measurements will be removed. The photo stays in the journal."
        confirmLabel="Delete result"
        cancelLabel="Keep it"
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={deleteResult}
      />
    </Screen>
  );
}
