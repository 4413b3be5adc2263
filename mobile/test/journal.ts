import { screen } from '@testing-library/react-native';

import type { Photo } from '@/features/photos';
import type { BaseRecord } from '@/store';

import { buildClient } from './builders/people';
import { createFakeServices } from './fakeServices';
import { openScreen, renderApp } from './renderApp';

/** Returns services whose storage has a distinct file for each of `photos`. */
export async function createServicesWithPhotos(photos: readonly Photo[] = []) {
  const services = createFakeServices();
  for (const photo of photos)
    await services.fileStorage.writeFile(photo.uri, `bytes of ${photo.id}`);
  return services;
}

/** Launches the app and opens Maya's journal. */
export async function renderClientJournal(
  records: Record<string, readonly BaseRecord[]> & { photos?: readonly Photo[] } = {},
) {
  const services = await createServicesWithPhotos(records.photos);
  await renderApp({ services, records: { clients: [buildClient()], ...records } });
  await openScreen('Client', { personId: 'client-maya' });
  await screen.findByText('Add photo');
  return services;
}
