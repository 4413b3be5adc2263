import { z } from 'zod';

import { defineCollection, patchRecord, putRecord } from '@/store';
import { launchPhones } from '@/test/SyncedPhone';
import { clients, maya } from '@/test/testStore';

const newerClient = { ...maya, birthday: '1990-04-02' };

async function launchWithNewerClient() {
  const devices = await launchPhones();
  devices.account.setRecord('clients', maya.id, newerClient);
  await devices.phone.syncRecords();
  await devices.phone.launchApp();
  return devices;
}

test.each([
  ['patch', patchRecord(clients, maya.id, { notes: 'Dry' })],
  ['put', putRecord(clients, { ...maya, notes: 'Dry' })],
])('a %s keeps an unknown field', async (_type, change) => {
  const { account, phone } = await launchWithNewerClient();
  await phone.commitChanges(change);
  await phone.syncRecords();
  expect(account.listRecords('clients')).toEqual([{ ...newerClient, notes: 'Dry' }]);
});

test('a merge keeps a concurrent change to an unknown field', async () => {
  const { account, phone } = await launchWithNewerClient();
  await phone.commitChanges(patchRecord(clients, maya.id, { notes: 'Dry' }));
  account.setRecord('clients', maya.id, { ...maya, birthday: '1991-01-01' });
  await phone.syncRecords();
  expect(account.listRecords('clients')).toMatchObject([{ notes: 'Dry', birthday: '1991-01-01' }]);
});

test('an edit of a list item keeps its unknown field', async () => {
  const routines = defineCollection({
    name: 'routines',
    schema: z.object({
      id: z.string(),
      steps: z.array(z.object({ id: z.string(), product: z.string() })),
    }),
  });
  const { account, phone } = await launchPhones();
  account.setRecord('routines', 'a', {
    id: 'a',
    steps: [{ id: '1', product: 'Gel', amountMl: 2 }],
  });
  await phone.launchApp([routines]);
  await phone.syncRecords();
  await phone.commitChanges(patchRecord(routines, 'a', { steps: [{ id: '1', product: 'Oil' }] }));
  await phone.syncRecords();
  expect(account.listRecords('routines')).toMatchObject([
    { steps: [{ product: 'Oil', amountMl: 2 }] },
  ]);
});
