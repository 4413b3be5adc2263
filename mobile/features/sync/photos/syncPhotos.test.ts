import { credentialsChanged, deleteRecord, patchRecord, putRecord } from '@/store';
import { buildErrorResponse } from '@/test/FakeServer';
import { launchPhones, syncInOrder } from '@/test/SyncedPhone';
import { clients, createPhoto, maya, photos } from '@/test/testStore';

import { countPendingWork } from '../pendingWork';
import { downloadPhoto } from './downloadPhoto';

/** The records are on the server and the files are waiting. */
async function launchWithPhotos(...photoIds: string[]) {
  const devices = await launchPhones();
  const { phone, tablet } = devices;
  await phone.commitChanges(putRecord(clients, maya));
  for (const id of photoIds)
    await phone.commitChanges(putRecord(photos, await createPhoto(phone.services, id)));
  await syncInOrder(phone, tablet);
  tablet.store.dispatch(credentialsChanged(tablet.credentials));
  return devices;
}

describe('upload', () => {
  test('remoteKey stays null until the server has the photo', async () => {
    const { phone } = await launchWithPhotos('a');
    phone.services.server.isReachable = false;
    await expect(phone.syncPhotos()).rejects.toThrow('Needs a connection');
    expect(phone.listRecords(photos)).toMatchObject([{ remoteKey: null }]);

    phone.services.server.isReachable = true;
    await phone.syncPhotos();
    expect(phone.listRecords(photos)).toMatchObject([{ remoteKey: 'a' }]);
  });

  test('a refused photo is reported, blocks no other and is not sent again', async () => {
    const { account, phone } = await launchWithPhotos('a', 'b');
    phone.interceptOnce('PUT /photos/*', () =>
      buildErrorResponse(422, 'invalid_photo', 'Not a photo.'),
    );
    await phone.syncPhotos();
    expect(await phone.syncPhotos()).toEqual(['Not a photo.']);
    expect([...account.photos.keys()]).toEqual(['b']);
  });

  test('photos that keep failing move behind the others', async () => {
    const { account, phone } = await launchWithPhotos('bad-1', 'bad-2', 'bad-3', 'good');
    phone.services.server.setHandler('PUT /photos/bad*', { status: 500 });
    await expect(phone.syncPhotos()).rejects.toThrow();
    await expect(phone.syncPhotos()).rejects.toThrow();
    expect([...account.photos.keys()]).toEqual(['good']);
  });

  test('turning backup off stops the queue', async () => {
    const { account, phone } = await launchWithPhotos('a', 'b');
    phone.interceptOnce('PUT /photos/*', (forwardRequest) =>
      phone.setBackupEnabled(false).then(forwardRequest),
    );
    await phone.syncPhotos();
    expect([...account.photos.keys()]).toEqual(['a']);
  });

  test('a photo whose key the server has deleted uploads under a new key', async () => {
    const { account, phone } = await launchWithPhotos('a');
    const expectedBytes = await phone.services.fileStorage.readBytes('photos/a.jpg');
    account.deletePhoto('a');
    await phone.syncPhotos();
    await phone.syncPhotos();
    expect(account.photos.get(phone.listRecords(photos)[0]!.remoteKey!)).toEqual(expectedBytes);
  });
});

describe('a photo that a lost phone never uploaded', () => {
  test('does not count as waiting on the new phone', async () => {
    const { tablet } = await launchWithPhotos('a');
    await tablet.syncPhotos();
    expect(tablet.store.dispatch(countPendingWork()).photoCount).toBe(0);
  });

  test('uploads from a copy that the new phone imported before its first sync', async () => {
    const { account, phone } = await launchPhones();
    const importedPhoto = { ...(await createPhoto(phone.services, 'imported')), id: 'a' };
    const expectedBytes = await phone.services.fileStorage.readBytes(importedPhoto.uri);
    account.setRecord('photos', 'a', { ...importedPhoto, uri: 'photos/a.jpg' });
    await phone.commitChanges(putRecord(clients, maya), putRecord(photos, importedPhoto));
    await phone.syncRecords();
    await phone.syncPhotos();
    expect(account.photos.get('a')).toEqual(expectedBytes);
  });
});

describe('deletion', () => {
  test('a deletion made offline reaches the server after a restart', async () => {
    const { account, phone } = await launchWithPhotos('a', 'b');
    await phone.syncPhotos();
    await phone.commitChanges(deleteRecord(clients, maya.id));
    await phone.launchApp();
    await phone.syncPhotos();
    expect(account.photos.size).toBe(0);
  });

  test('a photo deleted during its upload leaves no record or server file', async () => {
    const { account, phone } = await launchWithPhotos('a');
    phone.interceptOnce('PUT /photos/*', async (forwardRequest) => {
      const response = forwardRequest();
      await phone.commitChanges(deleteRecord(clients, maya.id));
      return response;
    });
    await phone.syncPhotos();
    await phone.syncPhotos();
    expect(phone.listRecords(photos)).toEqual([]);
    expect(account.photos.size).toBe(0);
  });

  test('replacing a photo uploads the new file and deletes the old one', async () => {
    const { account, phone } = await launchWithPhotos('a');
    await phone.syncPhotos();
    const { uri } = await createPhoto(phone.services, 'replacement');
    await phone.commitChanges(patchRecord(photos, 'a', { uri }));
    await phone.syncPhotos();
    expect([...account.photos.keys()]).toEqual(['replacement']);
  });
});

describe('download', () => {
  test('a second phone receives the same bytes', async () => {
    const { phone, tablet } = await launchWithPhotos('a');
    await phone.syncPhotos();
    await tablet.store.dispatch(downloadPhoto('photos/a.jpg'));
    expect(tablet.services.fileStorage.files).toEqual(phone.services.fileStorage.files);
  });

  test('a photo deleted during its download leaves no file', async () => {
    const { phone, tablet } = await launchWithPhotos('a');
    await phone.syncPhotos();
    tablet.interceptOnce('GET /photos/*', (forwardRequest) =>
      tablet.commitChanges(deleteRecord(photos, 'a')).then(forwardRequest),
    );
    await tablet.store.dispatch(downloadPhoto('photos/a.jpg'));
    expect(tablet.services.fileStorage.files.size).toBe(0);
  });
});
