import { REQUEST_TIMEOUT_MS } from '@/lib/api';
import { putRecord, syncRequested } from '@/store';
import { launchPhones } from '@/test/SyncedPhone';
import { clients, createPhoto, maya, photos } from '@/test/testStore';

import { startSync } from './startSync';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchRunningSync() {
  const { account, phone } = await launchPhones();
  const stopSync = startSync(phone.store, phone.credentials);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const { requests } = phone.services.server;
  requests.length = 0;
  return { account, phone, requests, stopSync };
}

test('an edit backs up by itself, and then no timer is left', async () => {
  const { account, phone } = await launchRunningSync();
  await phone.commitChanges(
    putRecord(clients, maya),
    putRecord(photos, await createPhoto(phone.services, 'a')),
  );
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(account.listRecords('photos')).toMatchObject([{ remoteKey: 'a' }]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a 20 s stall reads "Needs a connection" and is retried', async () => {
  const { account, phone } = await launchRunningSync();
  phone.interceptOnce('POST /sync', () => ({ delayMs: REQUEST_TIMEOUT_MS }));
  await phone.commitChanges(putRecord(clients, maya));
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1_500);
  expect(phone.store.getState().sync.tasks.records.errorMessage).toBe('Needs a connection');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(account.listRecords('clients')).toEqual([maya]);
});

test('an unreachable server is retried with backoff', async () => {
  const { phone, requests } = await launchRunningSync();
  phone.services.server.isReachable = false;
  phone.store.dispatch(syncRequested({}));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  // Delays double from between 1 s and 2 s.
  expect([5, 6]).toContain(requests.length);
});

test('an event for a version that the phone has causes no request', async () => {
  const { account, phone, requests } = await launchRunningSync();
  phone.store.dispatch(syncRequested({ version: account.version }));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(requests).toEqual([]);
});

test('a response that arrives after sync was stopped is discarded', async () => {
  const { account, phone, stopSync } = await launchRunningSync();
  account.setRecord('clients', maya.id, maya);
  phone.interceptOnce('GET /sync', (forwardRequest) => {
    stopSync();
    return forwardRequest();
  });
  phone.store.dispatch(syncRequested({}));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(phone.listRecords(clients)).toEqual([]);
});
