import { buildClient } from '@/test/builders/people';

import { createEmail, signIn, submitSignIn, waitForBackup } from './support/account';
import { expect, test as baseTest } from './support/fixtures';
import { addPhoto, openClient } from './support/journal';
import { Phone } from './support/Phone';

const test = baseTest.extend<{ restoreOnNewPhone: (email: string) => Promise<Phone> }>({
  async restoreOnNewPhone({ browser }, provide) {
    const phones: Phone[] = [];
    await provide(async (email) => {
      const phone = new Phone(await browser.newPage());
      phones.push(phone);
      await phone.launchApp({ records: { profile: [] } });
      await phone.pressButton(/sign in/i);
      await submitSignIn(phone, email);
      await expect(phone.getControl('tab', 'Journal')).toBeVisible();
      return phone;
    });
    for (const { page } of phones) await page.close();
  },
});

async function writeGeneralNotes(phone: Phone, text: string) {
  await phone.getControl('radio', 'Notes').click();
  await phone.pressButton(/general notes/i);
  await phone.typeText('About Maya', text);
  await phone.pressButton('Save notes');
  await expect(phone.getControl('button', 'Client options')).toBeVisible();
}

async function renameClient(phone: Phone, name: string) {
  await phone.pressButton('Client options');
  await phone.pressButton('Edit client');
  await phone.typeText('Name', name);
  await phone.pressButton('Save client');
}

function readRecords({ page }: Phone) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => /^record:[^:]+:(profile|clients|photos):/.test(key))
      .sort()
      .map((key) => JSON.parse(localStorage[key]).data),
  );
}

/** Returns the path and SHA-256 of each full-size photo in the browser's file storage. */
function hashPhotoFiles({ page }: Phone) {
  return page.evaluate(async () => {
    const awaitRequest = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('keyval-store'));
    const openFiles = () => database.transaction('keyval').objectStore('keyval');
    const paths = (await awaitRequest(openFiles().getAllKeys())).filter((path) =>
      /^photos\/[\w-]+\.jpg$/.test(String(path)),
    );
    return Promise.all(
      paths.map(async (path) => {
        const file: Blob = await awaitRequest(openFiles().get(path));
        return [
          path,
          new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer())).join(),
        ];
      }),
    );
  });
}

test('sync: two phones edit offline and converge, and a third restores everything with identical photo bytes', async ({
  phone,
  restoreOnNewPhone,
}) => {
  test.slow();
  const email = createEmail();
  await phone.launchApp({ records: { clients: [buildClient()] } });
  await signIn(phone, email);
  const tablet = await restoreOnNewPhone(email);
  const devices = [phone, tablet];

  for (const device of devices) {
    await device.setAirplaneMode(true);
    await openClient(device);
  }
  await addPhoto(phone);
  await writeGeneralNotes(phone, 'Prefers mornings');
  await writeGeneralNotes(tablet, 'No steam');
  await renameClient(tablet, 'Maya Rivera');

  for (const device of devices) await device.setAirplaneMode(false);
  for (const device of devices) {
    for (const text of ['Maya Rivera', 'Prefers mornings', 'No steam'])
      await expect(device.getText(text)).toBeVisible();
    await device.pressButton(/^Back$/);
    await waitForBackup(device);
  }
  const expectedRecords = await readRecords(phone);
  await expect.poll(() => readRecords(tablet)).toEqual(expectedRecords);

  const newPhone = await restoreOnNewPhone(email);
  expect(await readRecords(newPhone)).toEqual(expectedRecords);
  await openClient(newPhone, 'Maya Rivera');
  const expectedHashes = await hashPhotoFiles(phone);
  expect(expectedHashes).toHaveLength(1);
  await expect.poll(() => hashPhotoFiles(newPhone)).toEqual(expectedHashes);
});

test('sync: "Delete all data" on one phone reaches the other, which can erase its copy', async ({
  phone,
  restoreOnNewPhone,
}) => {
  const email = createEmail();
  await phone.launchApp({ records: { clients: [buildClient()] } });
  await signIn(phone, email);
  const tablet = await restoreOnNewPhone(email);

  await phone.pressButton('Delete all data');
  await expect(phone.getText('What will be deleted')).toBeVisible();
  await phone.pressButton('Delete all data');
  await phone.pressButton('Delete everything');
  await tablet.pressButton('Erase this copy');
  await tablet.pressButton('Erase everything');

  for (const device of [phone, tablet]) {
    await expect(device.getText('How will you use Lamella?')).toBeVisible();
    expect(await readRecords(device)).toEqual([]);
  }
});
