import { backupSettings, DEVICE_RECORD_ID, syncCollections } from '@/features/sync/collections';
import { syncPhotos } from '@/features/sync/photos/syncPhotos';
import { syncRecords } from '@/features/sync/records/syncRecords';
import { createSyncContext, type SyncContext } from '@/features/sync/syncContext';
import {
  commitChanges,
  putRecord,
  selectRecords,
  switchOwner,
  type AppStore,
  type BaseRecord,
  type Collection,
  type Credentials,
  type RecordChange,
} from '@/store';

import { FakeBackend } from './FakeBackend';
import type { FakeRequest, FakeResponse } from './FakeServer';
import { createFakeServices } from './fakeServices';
import { launchStore } from './testStore';

const EMAIL = 'ana@example.com';

/** A store and its sync, without screens. */
export class SyncedPhone {
  readonly services = createFakeServices();
  readonly credentials: Credentials;
  store!: AppStore;
  private context!: SyncContext;
  private readonly backend: FakeBackend;

  constructor(backend: FakeBackend) {
    this.backend = backend;
    // All phones of a test share one AsyncStorage, so each stores the account under its own owner id.
    this.credentials = {
      token: backend.createSession(EMAIL).token,
      accountId: crypto.randomUUID(),
    };
    backend.connectPhone(this.services);
  }

  async launchApp(extraCollections: Collection[] = []) {
    this.store = await launchStore(this.services, [...syncCollections, ...extraCollections]);
    await this.store.dispatch(switchOwner(this.credentials.accountId));
    this.context = createSyncContext(this.credentials);
  }

  commitChanges(...changes: RecordChange[]) {
    return this.store.dispatch(commitChanges(changes));
  }

  setBackupEnabled(isEnabled: boolean) {
    return this.commitChanges(putRecord(backupSettings, { id: DEVICE_RECORD_ID, isEnabled }));
  }

  syncRecords() {
    return this.store.dispatch(syncRecords(this.context));
  }

  syncPhotos() {
    return this.store.dispatch(syncPhotos(this.context));
  }

  listRecords<T extends BaseRecord>(collection: Collection<T>) {
    return [...selectRecords(this.store.getState(), collection)].sort((first, second) =>
      first.id.localeCompare(second.id),
    );
  }

  /** Lets `handler` answer the next request to `route`. `forwardRequest` delivers it to the server. */
  interceptOnce(
    route: string,
    handler: (
      forwardRequest: () => FakeResponse,
      request: FakeRequest,
    ) => FakeResponse | Promise<FakeResponse>,
  ) {
    this.services.server.setHandler(route, (request) => {
      this.removeInterceptors();
      return handler(() => this.backend.handleRequest(this.services, request), request);
    });
  }

  removeInterceptors() {
    this.backend.connectPhone(this.services);
  }
}

/** Returns an account and two phones that are signed in to it, with backup on. */
export async function launchPhones() {
  const backend = new FakeBackend();
  const [phone, tablet] = [new SyncedPhone(backend), new SyncedPhone(backend)] as const;
  for (const device of [phone, tablet]) {
    await device.launchApp();
    await device.setBackupEnabled(true);
  }
  return { account: backend.getAccount(EMAIL), phone, tablet };
}

export async function syncInOrder(...phones: SyncedPhone[]) {
  for (const phone of phones) await phone.syncRecords();
}
