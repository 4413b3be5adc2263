import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createStore, defineCollection, openStorage, type Collection } from '@/store';

import { createFakeServices, type FakeServices } from './fakeServices';

// Three levels of small records, so that store and sync tests do not depend on a feature's fields.
export const clients = defineCollection({
  name: 'clients',
  schema: z.object({
    id: z.string(),
    name: z.string().min(1),
    notes: z.string(),
    concerns: z.array(z.string()),
  }),
  textFields: ['notes'],
  setFields: ['concerns'],
});

export const photos = defineCollection({
  name: 'photos',
  schema: z.object({
    id: z.string(),
    clientId: z.string(),
    uri: z.string(),
    remoteKey: z.string().nullable(),
  }),
  getParent: (photo) => ({ collection: 'clients', id: photo.clientId }),
  photoFields: { uri: 'uri', remoteKey: 'remoteKey' },
});

export const analyses = defineCollection({
  name: 'analyses',
  schema: z.object({ id: z.string(), photoId: z.string() }),
  getParent: (analysis) => ({ collection: 'photos', id: analysis.photoId }),
});

export const maya = { id: 'maya', name: 'Maya', notes: '', concerns: [] as string[] };
export const jordan = { ...maya, id: 'jordan', name: 'Jordan' };

/** Writes the photo's file and returns its record. */
export async function createPhoto({ fileStorage }: FakeServices, id: string, clientId = maya.id) {
  const uri = `photos/${id}.jpg`;
  await fileStorage.writeFile(uri, `bytes of ${id}`);
  return { id, clientId, uri, remoteKey: null };
}

/** Opens a new store on the current contents of AsyncStorage, as a launch does. */
export async function launchStore(
  services = createFakeServices(),
  extraCollections: readonly Collection[] = [],
) {
  const store = createStore({
    services,
    collections: [analyses, photos, clients, ...extraCollections],
  });
  await store.dispatch(openStorage());
  return { ...store, services };
}

/**
 * Runs `task` on storage that changes `keyCount` keys, one at a time, and then fails every write,
 * as when the app is killed or the phone fills up.
 */
export async function runWithFailingStorage<T>(keyCount: number, task: () => Promise<T>) {
  const { multiSet, multiRemove } = AsyncStorage;
  let remainingCount = keyCount;
  function limitWrites<Item>(write: (items: Item[]) => Promise<void>) {
    return async (items: readonly Item[]) => {
      for (const item of items) {
        if (remainingCount-- <= 0) throw new Error('Storage write failed');
        await write([item]);
      }
    };
  }
  Object.assign(AsyncStorage, {
    multiSet: limitWrites(multiSet),
    multiRemove: limitWrites(multiRemove),
  });
  return task().finally(() => Object.assign(AsyncStorage, { multiSet, multiRemove }));
}
