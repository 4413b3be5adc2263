import { createPhoto, launchStore, photos } from '@/test/testStore';

import { commitChanges, deleteRecord, putRecord } from '.';

test('the next launch deletes a file whose deletion was interrupted', async () => {
  const { dispatch, services } = await launchStore();
  await dispatch(commitChanges([putRecord(photos, await createPhoto(services, 'a'))]));
  await new Promise<void>((resolve) => {
    jest.spyOn(services.fileStorage, 'deleteFile').mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
    void dispatch(commitChanges([deleteRecord(photos, 'a')]));
  });

  await launchStore(services);

  expect(services.fileStorage.files.size).toBe(0);
});
