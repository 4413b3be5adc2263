import type { ApiSchemas } from '@/lib/api';
import {
  formatReference,
  getEntry,
  parseRecordData,
  splitByJsonLength,
  splitIntoChunks,
  writeEntries,
  type AppThunk,
  type CollectionRegistry,
  type RecordEntry,
  type RecordReference,
  type RecordsState,
} from '@/store';

import { selectIsBackupEnabled } from '../collections';
import { isRefusal } from '../isRefusal';
import type { SyncContext } from '../syncContext';
import { buildOutgoingChange, getParent } from './outgoingChanges';
import { acceptRemote, rebaseEntry, reconcileEntry } from './reconcile';

type PushResult = ApiSchemas['PushResult'];

/** The message for each refused record, by `formatReference`. */
export type Rejections = Map<string, string>;

const BATCH_SIZE = 200;
export const OUTDATED_APP_MESSAGE =
  'Another device uses a newer Lamella. Update this app to get its changes.';

/** Returns `null` if the record was refused or the server's version is unreadable. */
function applyResult(
  collections: CollectionRegistry,
  state: RecordsState,
  sentEntry: RecordEntry,
  { status, version, ...result }: PushResult,
): RecordEntry | null {
  const entry = getEntry(state.entries, sentEntry);
  if (status === 'stored') return rebaseEntry(entry, { version, data: sentEntry.data });

  const collection = collections.get(entry.collection);
  const data = collection && parseRecordData(collection, entry.id, result.data ?? null);
  if (status === 'rejected' || !collection || data === undefined) return null;

  const remote = { version, data };
  // A server that was restored from a backup holds an ancestor of this record.
  if (version < entry.version) return rebaseEntry(entry, remote);
  const wasRecreated = sentEntry.data === null && entry.data === null;
  const parent = getParent(collections, entry);
  const isOrphan =
    data === null && parent !== null && getEntry(state.entries, parent).data === null;
  if (wasRecreated || isOrphan) return acceptRemote(entry, remote);
  // This request stored nothing, so the pending change is as it was before it.
  return reconcileEntry(collection, { ...entry, pending: sentEntry.pending }, remote);
}

/** Stores what is about to be sent, in case no response arrives. Returns the entries as they were. */
function markAsSent(
  context: SyncContext,
  references: readonly RecordReference[],
): AppThunk<Promise<RecordEntry[]>> {
  return async (dispatch, getState) => {
    let entries: RecordEntry[] = [];
    await dispatch(
      writeEntries(context.accountId, (state) => {
        const isBackupEnabled = selectIsBackupEnabled(getState());
        entries = references
          .map((reference) => getEntry(state.entries, reference))
          .filter((entry) => entry.pending !== null && (isBackupEnabled || entry.data === null));
        return entries.map((entry) => ({
          ...entry,
          pending: { base: entry.pending?.base ?? null, sent: entry.data },
        }));
      }),
    );
    return entries;
  };
}

function sendEntries(
  context: SyncContext,
  entries: readonly RecordEntry[],
): AppThunk<Promise<PushResult[]>> {
  return async (dispatch, _getState, { api, collections }) => {
    if (entries.length === 0) return [];
    try {
      const changes = entries.map((entry) => buildOutgoingChange(collections, entry));
      const response = await api.post<ApiSchemas['PushResponse']>(
        '/sync',
        { changes },
        context.requestConfig,
      );
      return response.data.results;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (entries.length === 1) {
        const { message } = error;
        return entries.map(({ collection, id, version }) => ({
          collection,
          id,
          version,
          status: 'rejected',
          data: null,
          message,
        }));
      }
      // The batch was too large or one record made it unreadable: bisecting finds which.
      const middleIndex = Math.ceil(entries.length / 2);
      return [
        ...(await dispatch(sendEntries(context, entries.slice(0, middleIndex)))),
        ...(await dispatch(sendEntries(context, entries.slice(middleIndex)))),
      ];
    }
  };
}

/** Sends records in batches and adds those refused to `rejections`. A conflict is merged and stays pending. */
export function pushRecords(
  context: SyncContext,
  entries: readonly RecordEntry[],
  rejections: Rejections,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { collections }) => {
    // A phone can see the early 413 for an oversized body as a dropped connection.
    for (const batch of splitIntoChunks(entries, BATCH_SIZE).flatMap(splitByJsonLength)) {
      const sentEntries = await dispatch(markAsSent(context, batch));
      const results = await dispatch(sendEntries(context, sentEntries));
      const sentByReference = new Map(sentEntries.map((entry) => [formatReference(entry), entry]));
      await dispatch(
        writeEntries(context.accountId, (state) =>
          results.flatMap((result) => {
            const sentEntry = sentByReference.get(formatReference(result));
            const entry = sentEntry && applyResult(collections, state, sentEntry, result);
            if (!entry)
              rejections.set(formatReference(result), result.message ?? OUTDATED_APP_MESSAGE);
            return entry ?? [];
          }),
        ),
      );
    }
  };
}
