import { getField, patchRecord, putRecord, type BaseRecord } from '@/store';
import { launchPhones, syncInOrder, type SyncedPhone } from '@/test/SyncedPhone';
import { clients, createPhoto, maya, photos } from '@/test/testStore';

const CONSENTING_NAME = 'Maya, with consent';
const photosWithConsent = {
  ...photos,
  isAllowedByParent: (client: BaseRecord) => getField(client, 'name') === CONSENTING_NAME,
};
const grantConsent = patchRecord(clients, maya.id, { name: CONSENTING_NAME });
const withdrawConsent = patchRecord(clients, maya.id, { name: maya.name });

async function launchWithClient({ hasConsent }: { hasConsent: boolean }) {
  const devices = await launchPhones();
  const { phone, tablet } = devices;
  for (const device of [phone, tablet]) await device.launchApp([photosWithConsent]);
  await phone.commitChanges(putRecord(clients, maya), hasConsent ? grantConsent : withdrawConsent);
  await syncInOrder(phone, tablet);
  return devices;
}

async function addPhoto(device: SyncedPhone) {
  await device.commitChanges(putRecord(photos, await createPhoto(device.services, 'a')));
}

describe('a withdrawal of consent', () => {
  test('deletes a photo that another phone added offline', async () => {
    const { account, phone, tablet } = await launchWithClient({ hasConsent: true });
    await phone.commitChanges(withdrawConsent);
    await addPhoto(tablet);
    await syncInOrder(phone, tablet);
    expect(account.listRecords('photos')).toEqual([]);
    expect(tablet.services.fileStorage.files.size).toBe(0);
  });

  test('made offline deletes a photo that another phone uploaded meanwhile', async () => {
    const { account, phone, tablet } = await launchWithClient({ hasConsent: true });
    await phone.commitChanges(withdrawConsent);
    await addPhoto(tablet);
    await tablet.syncRecords();
    await tablet.syncPhotos();
    await phone.syncRecords();
    expect(account.listRecords('photos')).toEqual([]);
    expect(account.photos.size).toBe(0);
  });
});

describe('a photo taken with new consent is kept', () => {
  test('when the consent conflicts with another phone’s edit', async () => {
    const { account, phone, tablet } = await launchWithClient({ hasConsent: false });
    await phone.commitChanges(grantConsent);
    await addPhoto(phone);
    phone.interceptOnce('POST /sync', async (forwardRequest) => {
      account.setRecord('clients', maya.id, { ...maya, notes: 'Dry' });
      const response = forwardRequest();
      await tablet.syncRecords();
      return response;
    });
    await syncInOrder(phone, tablet);
    expect(tablet.listRecords(photos)).toHaveLength(1);
  });

  test('by a phone that cannot read the client’s latest version', async () => {
    const { account, phone, tablet } = await launchWithClient({ hasConsent: false });
    account.setRecord('clients', maya.id, {
      ...maya,
      name: CONSENTING_NAME,
      notes: ['new format'],
    });
    account.setRecord('photos', 'a', await createPhoto(tablet.services, 'a'));
    await phone.syncRecords();
    expect(account.listRecords('photos')).toHaveLength(1);
  });
});
