import { useMemo } from 'react';

import { clientCollection } from '@/features/people';
import { type Photo, photoCollection } from '@/features/photos';
import { useRecord, useRecords } from '@/store';

import { type ActivityIndex, indexActivity } from '../activity';
import { personalNotesCollection, type VisitNote, visitNoteCollection } from '../schema';
import { listPersonNotes, listPersonPhotos } from '../timeline';

/** Newest first. */
export function usePersonPhotos(personId: string): readonly Photo[] {
  const photos = useRecords(photoCollection);
  return useMemo(() => listPersonPhotos(photos, personId), [personId, photos]);
}

/** Newest first. */
export function useVisitNotes(personId: string): readonly VisitNote[] {
  const notes = useRecords(visitNoteCollection);
  return useMemo(() => listPersonNotes(notes, personId), [notes, personId]);
}

export function useGeneralNotes(personId: string): string {
  const client = useRecord(clientCollection, personId);
  const personalNotes = useRecord(personalNotesCollection, personId);
  return (client ?? personalNotes)?.notes ?? '';
}

export function useActivityIndex(): ActivityIndex {
  return indexActivity(useRecords(photoCollection), useRecords(visitNoteCollection));
}
