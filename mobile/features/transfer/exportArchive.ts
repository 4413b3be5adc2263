import { ceuEntryCollection } from '@/features/ceu';
import { downloadPhoto } from '@/features/sync';
import { ApiError, isOfflineError } from '@/lib/api';
import { getTimestamp } from '@/lib/dates';
import type { FileStorage } from '@/services';
import { type AppThunk, collectPhotoPaths, selectRecords } from '@/store';

import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getRecordsPath,
  HOURS_PATH,
  type Manifest,
  MANIFEST_PATH,
} from './archiveFormat';
import { formatHoursCsv } from './hoursCsv';
import { processItems, type TransferContext } from './transferTask';
import { createZipWriter, type ZipWriter } from './zip/zipWriter';

export const EXPORT_TITLE = 'Lamella export';
/** Constant, so that the cache directory holds at most one export. */
const EXPORT_FILE_NAME = `${EXPORT_TITLE}.zip`;

interface PhotoResult {
  missingPhotos: string[];
  /** The cause of the last failed download. */
  downloadError: ApiError | null;
}

export interface ExportResult extends PhotoResult {
  uri: string;
}

/** Adds each photo, after downloading any that this phone does not have. */
function addPhotos(
  zip: ZipWriter,
  paths: readonly string[],
  context: TransferContext,
): AppThunk<Promise<PhotoResult>> {
  return async (dispatch, _getState, { services: { fileStorage } }) => {
    const result: PhotoResult = { missingPhotos: [], downloadError: null };
    await processItems(paths, context, async (path) => {
      // Without a connection, each further request would wait for its own timeout.
      if (!(await fileStorage.getUri(path)) && !isOfflineError(result.downloadError)) {
        await dispatch(downloadPhoto(path)).catch((error: unknown) => {
          if (!(error instanceof ApiError)) throw error;
          result.downloadError = error;
        });
      }
      if (await fileStorage.getUri(path)) zip.addBytes(path, await fileStorage.readBytes(path));
      else result.missingPhotos.push(path);
    });
    return result;
  };
}

function writeArchive(zip: ZipWriter, context: TransferContext): AppThunk<Promise<PhotoResult>> {
  return async (dispatch, getState, { collections }) => {
    const state = getState();
    const exportedCollections = new Map(
      [...collections].filter(([, { isLocalOnly }]) => !isLocalOnly),
    );
    const recordCounts: Manifest['recordCounts'] = {};
    for (const [name, collection] of exportedCollections) {
      const records = selectRecords(state, collection);
      recordCounts[name] = records.length;
      zip.addText(getRecordsPath(name), JSON.stringify(records, null, 2));
    }
    zip.addText(HOURS_PATH, formatHoursCsv(selectRecords(state, ceuEntryCollection)));

    const photoPaths = collectPhotoPaths(exportedCollections, state.records.data);
    const result = await dispatch(addPhotos(zip, [...photoPaths], context));

    const manifest: Manifest = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      exportedAt: getTimestamp(),
      recordCounts,
      missingPhotos: result.missingPhotos,
    };
    zip.addText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
    zip.endArchive();
    return result;
  };
}

/** Writes the active owner's data to a temporary zip file, with one photo in memory at a time. */
export function exportArchive(context: TransferContext): AppThunk<Promise<ExportResult>> {
  return async (dispatch, _getState, { services: { fileStorage } }) => {
    const file = fileStorage.createTemporaryFile(EXPORT_FILE_NAME);
    try {
      const result = await dispatch(writeArchive(createZipWriter(file.append), context));
      return { ...result, uri: await file.close() };
    } catch (error) {
      await fileStorage.deleteTemporaryFile(await file.close());
      throw error;
    }
  };
}

export async function deleteLastExport(fileStorage: FileStorage): Promise<void> {
  await fileStorage.deleteTemporaryFile(
    await fileStorage.createTemporaryFile(EXPORT_FILE_NAME).close(),
  );
}
