import { NARROW_BACK_SWIPE_OPTIONS } from '@/hooks/useStackOptions';
import type { Feature } from '@/lib/feature';

import { personalNotesCollection, visitNoteCollection } from './schema';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { ClientScreen } from './screens/ClientScreen';
import { CompareScreen } from './screens/CompareScreen';
import { GeneralNotesScreen } from './screens/GeneralNotesScreen';
import { PhotoFormScreen } from './screens/PhotoFormScreen';
import { PhotoScreen } from './screens/PhotoScreen';
import { VisitNoteScreen } from './screens/VisitNoteScreen';

export const journalFeature = {
  collections: [visitNoteCollection, personalNotesCollection],
  screens: {
    Client: ClientScreen,
    ClientForm: ClientFormScreen,
    Compare: { screen: CompareScreen, options: NARROW_BACK_SWIPE_OPTIONS },
    GeneralNotes: GeneralNotesScreen,
    Photo: { screen: PhotoScreen, options: NARROW_BACK_SWIPE_OPTIONS },
    PhotoForm: PhotoFormScreen,
    VisitNote: VisitNoteScreen,
  },
} satisfies Feature;
