import { createPhoto, launchStore, photos } from '@/test/testStore';

import { commitChanges, putRecord, switchOwner } from '.';
import { SWEEP_INTERVAL_MS, sweepOrphanPhotos } from './orphanPhotos';

test('a file without a record survives one sweep and is deleted by the next', async () => {
  const { dispatch, services } = await launchStore();
  await createPhoto(services, 'orphan');
  await dispatch(sweepOrphanPhotos(0));
  expect(services.fileStorage.files.size).toBe(1);
  await dispatch(sweepOrphanPhotos(SWEEP_INTERVAL_MS));
  expect(services.fileStorage.files.size).toBe(0);
});

test('a signed-out account keeps its files', async () => {
  const { dispatch, services } = await launchStore();
  await dispatch(switchOwner('account-a'));
  await dispatch(commitChanges([putRecord(photos, await createPhoto(services, 'a'))]));
  await dispatch(switchOwner('account-b'));
  await dispatch(sweepOrphanPhotos(0));
  await dispatch(sweepOrphanPhotos(SWEEP_INTERVAL_MS));
  expect(services.fileStorage.files.size).toBe(1);
});
