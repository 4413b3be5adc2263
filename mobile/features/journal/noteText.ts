import { z } from 'zod';

import { mergeTexts } from '@/store';

const MAX_NOTE_LENGTH = 10_000;

/** Validates a form's note. Stored notes have no limit, because sync can join two texts. */
export const noteTextSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, 'Use 10,000 characters or fewer. Move the rest to another note.');

interface NoteVersions {
  /** The text when the form opened. */
  initial: string;
  typed: string;
  /** The text at the time of saving, which sync may have changed. */
  stored: string;
}

/** Returns the text to save, keeping what another phone wrote while the form was open. */
export function resolveNoteText({ initial, typed, stored }: NoteVersions): string {
  if (stored === initial) return typed;
  return typed === initial ? stored : mergeTexts(typed, stored);
}
