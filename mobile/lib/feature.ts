import type { ComponentType } from 'react';

import type { Collection } from '@/store';

/** What a feature adds to the app. `navigation/features.ts` lists them all. */
export interface Feature {
  /** The record types that it stores. */
  collections?: readonly Collection[];
  /** Stack screens by route name. A screen's `StaticScreenProps` type its route's parameters. */
  screens?: Record<string, unknown>;
  /** Mounted once beside the navigator, for work that belongs to no screen. */
  Effects?: ComponentType;
}
