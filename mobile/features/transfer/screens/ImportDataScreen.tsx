import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  useToast,
} from '@/components/ui';
import { useServices } from '@/services';
import { useAppDispatch } from '@/store';

import { ArchiveError, type ArchiveErrorCode } from '../ArchiveError';
import { hasChanges, ImportReview } from '../components/ImportReview';
import { ProgressCard, TransferCard } from '../components/TransferCard';
import { useTransferTask } from '../hooks/useTransferTask';
import { importArchive, previewImport } from '../importArchive';
import type { ConflictPolicy } from '../planImport';
import type { Archive } from '../readArchive';

const failureMessages: Record<ArchiveErrorCode, string> = {
  not_an_export: 'This isn’t a Lamella export. Choose the zip file that “Export data” created.',
  damaged: 'This file is damaged or incomplete. Download or copy it again, or make a new export.',
  encrypted: 'This zip has a password. Unzip it, zip it again without one, and choose that file.',
  newer_version: 'This file comes from a newer version of Lamella. Update the app, then try again.',
  too_large: 'Part of this file is too large to import. Choose the export as Lamella created it.',
};

function FailureNotice({ error }: { error: Error }): ReactElement {
  const message =
    error instanceof ArchiveError
      ? failureMessages[error.code]
      : 'The file couldn’t be copied to this phone. Free up some space and try again.';
  return <Notice tone="danger" title="Nothing was imported" message={message} />;
}

function ImportIntroduction(): ReactElement {
  return (
    <>
      <TransferCard
        icon="download-outline"
        title="Restore from an export"
        message="Choose the zip file that “Export data” created on this phone or another one. No account is needed."
      />
      <ListGroup title="How it works">
        <ListRow
          icon="eye-outline"
          title="You review it first"
          subtitle="See what will be added before anything changes"
        />
        <ListRow
          icon="copy-outline"
          tone="info"
          title="No duplicates"
          subtitle="Anything already on this phone is skipped"
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="tertiary"
          title="Newer work stays"
          subtitle="Where the file and this phone differ, you choose"
        />
      </ListGroup>
    </>
  );
}

export function ImportDataScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { archivePicker, crashReporter, fileStorage } = useServices();
  const [pickedUri, setPickedUri] = useState<string>();
  const [policy, setPolicy] = useState<ConflictPolicy>('keepLocal');

  useEffect(() => {
    if (!pickedUri) return;
    return () => void fileStorage.deleteTemporaryFile(pickedUri).catch(crashReporter.recordError);
  }, [crashReporter, fileStorage, pickedUri]);

  const { mutation: reading } = useTransferTask(async () => {
    const pickedArchive = await archivePicker.pickArchive();
    setPickedUri(pickedArchive?.uri);
    return pickedArchive && dispatch(previewImport(pickedArchive));
  });

  const {
    mutation: importing,
    progress,
    cancelTask,
  } = useTransferTask(async (context, archive: Archive) => {
    await dispatch(importArchive(archive, policy, context));
    showToast({ message: 'Your data was imported.' });
  });

  function chooseFile(): void {
    importing.reset();
    setPolicy('keepLocal');
    reading.mutate();
  }

  const header = <ScreenHeader title="Import data" />;
  if (importing.isPending || importing.isSuccess) {
    return (
      <Screen
        header={header}
        footer={<Button label="Cancel import" variant="outline" onPress={cancelTask} />}
      >
        <ProgressCard title="Importing your data" progress={progress} />
      </Screen>
    );
  }

  const error = reading.error ?? importing.error;
  const preview = error instanceof ArchiveError ? null : reading.data;
  const canImport = preview && hasChanges(preview);
  return (
    <Screen
      header={header}
      footer={
        <>
          {error && <FailureNotice error={error} />}
          {canImport && (
            <Button
              label="Import this file"
              onPress={() =>
                importing.mutate(preview.archive, { onSuccess: () => navigation.goBack() })
              }
            />
          )}
          <Button
            label={preview || error ? 'Choose another file' : 'Choose file'}
            variant={canImport ? 'outline' : 'primary'}
            isLoading={reading.isPending}
            onPress={chooseFile}
          />
        </>
      }
    >
      {preview ? (
        <ImportReview preview={preview} policy={policy} onChangePolicy={setPolicy} />
      ) : (
        <ImportIntroduction />
      )}
    </Screen>
  );
}
