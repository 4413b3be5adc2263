import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  ConfirmationSheet,
  DiscardGuard,
  FormDateField,
  FormTextField,
  IconButton,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { MissingPersonScreen, type Person, usePerson } from '@/features/people';
import { useToday } from '@/hooks/clock';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { calendarDateSchema, formatCalendarDate, getTimestamp } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { deleteRecord, putRecord, type RecordChange, useRecord } from '@/store';

import { noteTextSchema, resolveNoteText } from '../noteText';
import { getNoteWording } from '../noteWording';
import { type VisitNote, visitNoteCollection } from '../schema';

const formSchema = z.object({
  date: calendarDateSchema,
  text: noteTextSchema.min(1, 'Write a note before saving.'),
});

interface VisitNoteFormProps {
  person: Person;
  noteId: string | undefined;
}

function VisitNoteForm({ person, noteId }: VisitNoteFormProps): ReactElement {
  const today = useToday();
  const wording = getNoteWording(person);
  const storedNote = useRecord(visitNoteCollection, noteId);
  const [initialNote] = useState<VisitNote>(
    () =>
      storedNote ?? {
        id: createId(),
        clientId: person.id,
        date: today,
        text: '',
        createdAt: getTimestamp(),
      },
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { date: initialNote.date, text: initialNote.text },
  });
  const { save, isSaving, guardRef } = useSaveAndLeave<RecordChange>(useCommit());

  // A put, so that the typed text is kept even if another phone deleted the note meanwhile.
  const submitForm = handleSubmit(({ date, text }) => {
    const note = storedNote ?? initialNote;
    return save(
      putRecord(visitNoteCollection, {
        ...note,
        date: date === initialNote.date ? note.date : date,
        text: resolveNoteText({ initial: initialNote.text, typed: text, stored: note.text }),
      }),
    );
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={`${noteId ? 'Edit' : 'New'} ${wording.noun}`}
          trailing={
            storedNote && (
              <IconButton
                icon="trash-outline"
                label="Delete note"
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )
          }
        />
      }
      footer={<Button label="Save note" isLoading={isSaving} onPress={submitForm} />}
    >
      <FormDateField control={control} name="date" label="Date" maximumDate={today} />
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder={wording.datedPrompt}
        multiline
        autoFocus={!noteId}
        className="h-44"
      />
      <ConfirmationSheet
        title="Delete this note?"
        message={`The note from ${formatCalendarDate(initialNote.date)} will be deleted. This can’t be undone.`}
        confirmLabel="Delete note"
        cancelLabel="Keep it"
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={() => save(deleteRecord(visitNoteCollection, initialNote.id))}
      />
      <DiscardGuard ref={guardRef} isDirty={formState.isDirty} />
    </Screen>
  );
}

export function VisitNoteScreen({
  route,
}: StaticScreenProps<{ personId: string; noteId?: string }>): ReactElement {
  const { personId, noteId } = route.params;
  const person = usePerson(personId);
  return person ? (
    <VisitNoteForm key={noteId} person={person} noteId={noteId} />
  ) : (
    <MissingPersonScreen />
  );
}
