import { z } from 'zod';

import { timestampSchema } from '@/lib/dates';
import { defineCollection } from '@/store';

/** A bookmark's id is `getItemKey` of its library item. */
export const bookmarkCollection = defineCollection({
  name: 'bookmarks',
  schema: z.object({ id: z.string(), createdAt: timestampSchema }),
});
