import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { defineCollection, deleteRecord, patchRecord, putRecord } from '@/store';
import { buildErrorResponse, UNREACHABLE, type FakeResponse } from '@/test/FakeServer';
import { launchPhones, syncInOrder, type SyncedPhone } from '@/test/SyncedPhone';
import {
  clients,
  createPhoto,
  jordan,
  maya,
  photos,
  runWithFailingStorage,
} from '@/test/testStore';

import { OUTDATED_APP_MESSAGE } from './pushRecords';

async function launchPhonesWithClient() {
  const devices = await launchPhones();
  await devices.phone.commitChanges(putRecord(clients, maya));
  await syncInOrder(devices.phone, devices.tablet, devices.phone);
  return devices;
}

async function syncAndDropResponse(phone: SyncedPhone) {
  phone.interceptOnce('POST /sync', (forwardRequest): FakeResponse => ({
    ...forwardRequest(),
    ...UNREACHABLE,
  }));
  await expect(phone.syncRecords()).rejects.toThrow('Needs a connection');
}

test('a sync with no changes makes one request', async () => {
  const { phone } = await launchPhonesWithClient();
  phone.services.server.requests.length = 0;
  await phone.syncRecords();
  expect(phone.services.server.requests).toHaveLength(1);
});

test('more records than one batch holds all upload', async () => {
  const { account, phone } = await launchPhones();
  await phone.commitChanges(
    ...Array.from({ length: 450 }, (_, index) => putRecord(clients, { ...maya, id: `${index}` })),
  );
  await phone.syncRecords();
  expect(account.listRecords('clients')).toHaveLength(450);
});

test('large records upload in requests below the server’s 1 MB limit', async () => {
  const { account, phone } = await launchPhones();
  const notes = '肌'.repeat(20_000);
  await phone.commitChanges(
    ...Array.from({ length: 30 }, (_, index) =>
      putRecord(clients, { ...maya, id: `${index}`, notes }),
    ),
  );
  await phone.syncRecords();
  const byteCounts = phone.services.server
    .getRequests('POST /sync')
    .map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(account.listRecords('clients')).toHaveLength(30);
});

test('a restore of several pages brings every record', async () => {
  const { account, phone } = await launchPhones();
  for (let index = 0; index < 8_100; index += 1)
    account.setRecord('clients', `${index}`, { ...maya, id: `${index}` });
  await phone.syncRecords();
  expect(phone.listRecords(clients)).toHaveLength(8_100);
});

describe('conflicts', () => {
  test('edits to different fields both survive', async () => {
    const { phone, tablet } = await launchPhonesWithClient();
    await phone.commitChanges(patchRecord(clients, maya.id, { name: 'Maya R.' }));
    await tablet.commitChanges(patchRecord(clients, maya.id, { notes: 'Dry' }));
    await syncInOrder(phone, tablet, phone);
    expect(phone.listRecords(clients)).toEqual([{ ...maya, name: 'Maya R.', notes: 'Dry' }]);
  });

  test('a note changed between a pull and its push keeps both texts', async () => {
    const { account, phone } = await launchPhonesWithClient();
    await phone.commitChanges(patchRecord(clients, maya.id, { notes: 'Peel' }));
    phone.interceptOnce('POST /sync', (forwardRequest) => {
      account.setRecord('clients', maya.id, { ...maya, notes: 'Mask' });
      return forwardRequest();
    });
    await phone.syncRecords();
    expect(account.listRecords('clients')).toEqual([{ ...maya, notes: 'Mask\nPeel' }]);
  });

  test.each(['before', 'after'])('a deletion overrides an edit that syncs %s it', async (order) => {
    const { phone, tablet } = await launchPhonesWithClient();
    await phone.commitChanges(deleteRecord(clients, maya.id));
    await tablet.commitChanges(patchRecord(clients, maya.id, { notes: 'Dry' }));
    await syncInOrder(...(order === 'before' ? [tablet] : []), phone, tablet);
    expect(tablet.listRecords(clients)).toEqual([]);
  });

  test('a deletion cascades to a photo that another phone added offline', async () => {
    const { phone, tablet } = await launchPhonesWithClient();
    await phone.commitChanges(deleteRecord(clients, maya.id));
    await tablet.commitChanges(putRecord(photos, await createPhoto(tablet.services, 'offline')));
    await syncInOrder(phone, tablet);
    expect(tablet.listRecords(photos)).toEqual([]);
    expect(tablet.services.fileStorage.files.size).toBe(0);
  });

  test('a new record supersedes a tombstone that its phone never saw', async () => {
    const { account, phone } = await launchPhones();
    account.setRecord('clients', maya.id, null);
    await phone.commitChanges(putRecord(clients, maya));
    await phone.syncRecords();
    expect(account.listRecords('clients')).toEqual([maya]);
  });

  test('a record that both phones created under one id exists once', async () => {
    const { account, phone, tablet } = await launchPhones();
    await phone.commitChanges(putRecord(clients, { ...maya, concerns: ['redness'] }));
    await tablet.commitChanges(putRecord(clients, { ...maya, concerns: ['dryness'] }));
    await syncInOrder(phone, tablet);
    expect(account.listRecords('clients')).toEqual([{ ...maya, concerns: ['redness', 'dryness'] }]);
  });
});

describe('lost responses', () => {
  test('an edit to a new record is kept', async () => {
    const { account, phone } = await launchPhones();
    await phone.commitChanges(putRecord(clients, { ...maya, notes: 'Dyr' }));
    await syncAndDropResponse(phone);
    await phone.launchApp();
    await phone.commitChanges(patchRecord(clients, maya.id, { name: 'Maya R.', notes: 'Dry' }));
    await phone.syncRecords();
    expect(account.listRecords('clients')).toEqual([{ ...maya, name: 'Maya R.', notes: 'Dry' }]);
  });

  test('the deletion of a new record reaches the server', async () => {
    const { account, phone } = await launchPhones();
    await phone.commitChanges(putRecord(clients, maya));
    await syncAndDropResponse(phone);
    await phone.commitChanges(deleteRecord(clients, maya.id));
    await phone.syncRecords();
    expect(account.listRecords('clients')).toEqual([]);
  });

  test('a repeated deletion spares a record that was recreated since', async () => {
    const { phone, tablet } = await launchPhonesWithClient();
    await phone.commitChanges(deleteRecord(clients, maya.id));
    await syncAndDropResponse(phone);
    await tablet.syncRecords();
    await tablet.commitChanges(putRecord(clients, maya));
    await syncInOrder(tablet, phone);
    expect(phone.listRecords(clients)).toEqual([maya]);
  });
});

describe('faults', () => {
  test('an edit made during a push is sent too', async () => {
    const { account, phone } = await launchPhones();
    await phone.commitChanges(putRecord(clients, maya));
    phone.interceptOnce('POST /sync', async (forwardRequest) => {
      await phone.commitChanges(patchRecord(clients, maya.id, { notes: 'Dry' }));
      return forwardRequest();
    });
    await phone.syncRecords();
    expect(account.listRecords('clients')).toEqual([{ ...maya, notes: 'Dry' }]);
  });

  test('a rejected record is reported and does not block the rest', async () => {
    const { account, phone } = await launchPhones();
    account.rejectedIds.add(maya.id);
    await phone.commitChanges(putRecord(clients, maya), putRecord(clients, jordan));
    expect(await phone.syncRecords()).toEqual(['This record is too large.']);
    expect(account.listRecords('clients')).toEqual([jordan]);
  });

  test('a batch that is too large is sent in halves', async () => {
    const { account, phone } = await launchPhones();
    await phone.commitChanges(putRecord(clients, maya), putRecord(clients, jordan));
    phone.interceptOnce('POST /sync', () =>
      buildErrorResponse(413, 'body_too_large', 'Too large.'),
    );
    await phone.syncRecords();
    expect(account.listRecords('clients')).toEqual([maya, jordan]);
  });

  test('a page that a full phone could not store is fetched again', async () => {
    const { account, phone } = await launchPhones();
    account.setRecord('clients', maya.id, maya);
    await expect(runWithFailingStorage(0, () => phone.syncRecords())).rejects.toThrow();
    await phone.syncRecords();
    expect(phone.listRecords(clients)).toEqual([maya]);
  });

  test('a server restored from an older backup reverts no field of an edited record', async () => {
    const { phone } = await launchPhonesWithClient();
    await phone.commitChanges(patchRecord(clients, maya.id, { notes: 'Dry' }));
    await phone.syncRecords();
    await phone.commitChanges(patchRecord(clients, maya.id, { name: 'Maya R.' }));
    const olderRecord = { collection: 'clients', id: maya.id, version: 1, data: maya };
    phone.interceptOnce('POST /sync', () => {
      phone.interceptOnce('GET /sync', () => UNREACHABLE);
      return { data: { results: [{ ...olderRecord, status: 'conflict' }] } };
    });
    await expect(phone.syncRecords()).rejects.toThrow('Needs a connection');
    expect(phone.listRecords(clients)).toEqual([{ ...maya, name: 'Maya R.', notes: 'Dry' }]);
  });

  test('a corrupt stored record is restored from the server', async () => {
    const { phone } = await launchPhonesWithClient();
    await AsyncStorage.setItem(
      `record:${phone.credentials.accountId}:clients:maya`,
      'corrupt value',
    );
    await phone.launchApp();
    await phone.syncRecords();
    expect(phone.listRecords(clients)).toEqual([maya]);
  });

  test('a record from a newer app version arrives after the update', async () => {
    const { account, phone } = await launchPhones();
    const appointments = defineCollection({
      name: 'appointments',
      schema: z.object({ id: z.string() }),
    });
    account.setRecord('appointments', 'first', { id: 'first' });
    expect(await phone.syncRecords()).toEqual([OUTDATED_APP_MESSAGE]);

    await phone.launchApp([appointments]);
    await phone.syncRecords();
    expect(phone.listRecords(appointments)).toEqual([{ id: 'first' }]);
  });
});

test('with backup off, deletions reach the server and content does not', async () => {
  const { account, phone } = await launchPhonesWithClient();
  await phone.setBackupEnabled(false);
  await phone.commitChanges(deleteRecord(clients, maya.id), putRecord(clients, jordan));
  await phone.syncRecords();
  expect(account.listRecords('clients')).toEqual([]);
});
