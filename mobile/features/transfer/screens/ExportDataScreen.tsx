import type { ReactElement } from 'react';

import { Button, Notice, Screen, ScreenHeader } from '@/components/ui';
import { DataSummary } from '@/features/sync';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { type ApiError, isOfflineError, OFFLINE_MESSAGE } from '@/lib/api';
import { formatCount } from '@/lib/text';
import { useServices } from '@/services';
import { selectQuarantinedCount, useAppDispatch, useAppSelector } from '@/store';

import { ProgressCard, TransferCard } from '../components/TransferCard';
import { EXPORT_TITLE, exportArchive } from '../exportArchive';
import { useTransferTask } from '../hooks/useTransferTask';

function describeDownloadFailure(error: ApiError | null): string {
  if (isOfflineError(error))
    return `${OFFLINE_MESSAGE} to download photos that are only in your backup.`;
  return error?.status === 401
    ? 'Photos that aren’t on this phone can only be downloaded while you’re signed in.'
    : 'Your backup couldn’t supply every photo. Open Lamella on the phone that took them, then try again.';
}

export function ExportDataScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const quarantinedCount = useAppSelector(selectQuarantinedCount);
  const share = useAsyncAction(
    (uri: string) => sharing.shareFile({ uri, type: 'zip', title: EXPORT_TITLE }),
    'The share sheet didn’t open. Try again.',
  );
  const { mutation, progress, cancelTask } = useTransferTask(async (context) => {
    const result = await dispatch(exportArchive(context));
    if (result.missingPhotos.length === 0) void share.run(result.uri);
    return result;
  });
  const { data: result, isPending, isError, mutate: startExport } = mutation;

  function renderStatus(): { card: ReactElement; footer: ReactElement } {
    if (isPending) {
      return {
        card: <ProgressCard title="Creating your export" progress={progress} />,
        footer: <Button label="Cancel export" variant="outline" onPress={cancelTask} />,
      };
    }
    if (!result) {
      return {
        card: (
          <TransferCard
            icon="archive-outline"
            title="Everything in one file"
            message="A zip with your records, your photos and a spreadsheet of any hours. Keep it as a copy, or import it on another phone."
          />
        ),
        footer: <Button label="Create export" icon="share-outline" onPress={startExport} />,
      };
    }
    if (result.missingPhotos.length > 0) {
      return {
        card: (
          <TransferCard
            icon="cloud-offline-outline"
            title={`Your export is missing ${formatCount(result.missingPhotos.length, 'photo')}`}
            message={describeDownloadFailure(result.downloadError)}
          />
        ),
        footer: (
          <>
            <Button label="Try again" icon="refresh" onPress={startExport} />
            <Button
              label="Share it anyway"
              variant="outline"
              onPress={() => share.run(result.uri)}
            />
          </>
        ),
      };
    }
    return {
      card: (
        <TransferCard
          icon="checkmark-circle-outline"
          title="Your export is ready"
          message="Save it from the share sheet. Lamella doesn’t keep the file."
        />
      ),
      footer: (
        <Button label="Share export" icon="share-outline" onPress={() => share.run(result.uri)} />
      ),
    };
  }

  const { card, footer } = renderStatus();
  return (
    <Screen header={<ScreenHeader title="Export data" />} footer={footer}>
      {card}
      {isError && (
        <Notice
          tone="danger"
          title="The export wasn’t created"
          message="It needs about as much free space as your photos take. Free up some space and try again."
        />
      )}
      {quarantinedCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(quarantinedCount, 'record')} on this phone can’t be read and won’t be included.`}
        />
      )}
      {result?.missingPhotos.length ? (
        <Notice
          tone="warning"
          title="This isn’t a complete copy"
          message="It has all of your records, with the dates and notes of the missing photos."
        />
      ) : (
        <DataSummary title="What’s included" />
      )}
      <Notice
        tone="neutral"
        icon="lock-open-outline"
        message="The file has no password. Anyone who has it can see the photos and notes, so keep it somewhere private."
      />
    </Screen>
  );
}
