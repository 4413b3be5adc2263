import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { deleteRecord, putRecord } from '@/store';
import { UNREACHABLE } from '@/test/FakeServer';
import { launchPhones, syncInOrder, type SyncedPhone } from '@/test/SyncedPhone';
import { clients, createPhoto, maya, photos } from '@/test/testStore';

import { countPendingWork } from '../pendingWork';

const EDITS = ['addNote', 'rename', 'addPhoto'] as const;
const FAULTS = [
  'dropRequest',
  'dropResponse',
  'repeatLater',
  'delayRequest',
  'editInFlight',
  'otherPhoneFirst',
] as const;
const EVENTS = ['sync', 'restart', 'deliverDelayed'] as const;

type Action = (typeof EDITS | typeof FAULTS | typeof EVENTS)[number] | 'delete';

interface Step {
  action: Action;
  isOnTablet: boolean;
  clientId: string;
}

function generateSteps(actions: readonly Action[]) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    isOnTablet: fc.boolean(),
    clientId: fc.constantFrom('a', 'b'),
  });
  return fc.array(step, { maxLength: 40, size: 'max' });
}

async function runScenario(steps: Step[]) {
  await AsyncStorage.clear();
  const { account, phone, tablet } = await launchPhones();
  const delayedRequests: (() => unknown)[] = [];
  const writtenLines: string[] = [];

  async function runStep(
    { action, clientId }: Step,
    device: SyncedPhone,
    otherDevice: SyncedPhone,
    uniqueText: string,
  ) {
    const getClient = () =>
      device.listRecords(clients).find(({ id }) => id === clientId) ?? { ...maya, id: clientId };
    function addNote() {
      writtenLines.push(uniqueText);
      return device.commitChanges(
        putRecord(clients, { ...getClient(), notes: `${getClient().notes}\n${uniqueText}` }),
      );
    }

    switch (action) {
      case 'addNote':
        return addNote();
      case 'rename':
        return device.commitChanges(putRecord(clients, { ...getClient(), name: uniqueText }));
      case 'addPhoto':
        return device.commitChanges(
          putRecord(photos, await createPhoto(device.services, uniqueText, clientId)),
          putRecord(clients, getClient()),
        );
      case 'delete':
        return device.commitChanges(deleteRecord(clients, clientId));
      case 'restart':
        return device.launchApp();
      case 'deliverDelayed':
        return delayedRequests.pop()?.();
    }

    device.interceptOnce('POST /sync', async (forwardRequest) => {
      if (action === 'editInFlight') await addNote();
      if (action === 'otherPhoneFirst') await otherDevice.syncRecords();
      if (action === 'repeatLater' || action === 'delayRequest')
        delayedRequests.push(forwardRequest);
      if (action === 'dropRequest' || action === 'delayRequest') return UNREACHABLE;
      const response = forwardRequest();
      return action === 'dropResponse' ? UNREACHABLE : response;
    });
    await device.syncRecords().catch((error) => expect(error.code).toBe('offline'));
    return device.removeInterceptors();
  }

  for (const [index, step] of steps.entries()) {
    const [device, otherDevice] = step.isOnTablet ? [tablet, phone] : [phone, tablet];
    await runStep(step, device, otherDevice, `step-${index}`);
  }
  await syncInOrder(phone, tablet);
  delayedRequests.reverse().forEach((forwardRequest) => forwardRequest());
  await syncInOrder(phone, tablet, phone);
  return { account, phone, tablet, writtenLines };
}

test('two phones and the server converge under dropped, repeated and reordered requests', async () => {
  await fc.assert(
    fc.asyncProperty(generateSteps([...EDITS, 'delete', ...FAULTS, ...EVENTS]), async (steps) => {
      const { account, phone, tablet } = await runScenario(steps);
      await tablet.launchApp();
      for (const device of [phone, tablet]) {
        expect(new Set(device.listRecords(clients))).toEqual(
          new Set(account.listRecords('clients')),
        );
        expect(new Set(device.listRecords(photos))).toEqual(new Set(account.listRecords('photos')));
        expect(device.store.dispatch(countPendingWork()).changeCount).toBe(0);
      }
    }),
  );
});

test('without deletions, no line of a note is lost', async () => {
  await fc.assert(
    fc.asyncProperty(generateSteps([...EDITS, ...FAULTS, ...EVENTS]), async (steps) => {
      const { phone, writtenLines } = await runScenario(steps);
      const storedLines = phone.listRecords(clients).flatMap((client) => client.notes.split('\n'));
      expect(storedLines).toEqual(expect.arrayContaining(writtenLines));
    }),
  );
});
