import { putRecord } from '@/store';
import { buildCompletion } from '@/test/builders/routines';
import { launchPhones, syncInOrder } from '@/test/SyncedPhone';

import { completionCollection } from './schema';

test('steps checked off on two phones merge into one day', async () => {
  const { phone, tablet } = await launchPhones();
  for (const [device, id] of [
    [phone, 'morning-step'],
    [tablet, 'evening-step'],
  ] as const) {
    await device.launchApp([completionCollection]);
    await device.commitChanges(
      putRecord(completionCollection, buildCompletion('2027-01-09', [{ id }])),
    );
  }

  await syncInOrder(phone, tablet, phone);

  expect(phone.listRecords(completionCollection)).toMatchObject([
    { stepIds: ['morning-step', 'evening-step'] },
  ]);
});
