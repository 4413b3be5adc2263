import { z } from 'zod';

import { type Client, getPersonParent } from '@/features/people';
import { timestampSchema } from '@/lib/dates';
import { photoPathSchema } from '@/lib/photoFiles';
import { defineCollection } from '@/store';

const photoSchema = z.object({
  id: z.string(),
  /** A client's id, or `me`. */
  clientId: z.string(),
  uri: photoPathSchema,
  /** Null until the photo has been uploaded. */
  remoteKey: z.string().nullable(),
  takenAt: timestampSchema,
  note: z.string(),
});

export type Photo = z.infer<typeof photoSchema>;

export const photoCollection = defineCollection({
  name: 'photos',
  schema: photoSchema,
  label: { singular: 'photo', plural: 'photos' },
  getParent: (photo) => getPersonParent(photo.clientId),
  isAllowedByParent: (client: Client) => client.photoConsentDate !== null,
  textFields: ['note'],
  photoFields: { uri: 'uri', remoteKey: 'remoteKey' },
});

export const PENDING_PICK_ID = 'current';

/** The route that opened the camera or library, stored while that picker is open. */
export const pendingPickCollection = defineCollection({
  name: 'pendingPicks',
  schema: z.object({
    id: z.literal(PENDING_PICK_ID),
    screen: z.string(),
    params: z.record(z.string(), z.unknown()),
  }),
  isLocalOnly: true,
});
