import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, DiscardGuard, FormTextField, Screen, ScreenHeader } from '@/components/ui';
import {
  clientCollection,
  getFirstName,
  MissingPersonScreen,
  type Person,
  usePerson,
} from '@/features/people';
import { ME_ID } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { patchRecord, putRecord } from '@/store';

import { useGeneralNotes } from '../hooks/records';
import { noteTextSchema, resolveNoteText } from '../noteText';
import { getNoteWording } from '../noteWording';
import { personalNotesCollection } from '../schema';

const formSchema = z.object({ text: noteTextSchema });

function GeneralNotesForm({ person }: { person: Person }): ReactElement {
  const commit = useCommit();
  const storedText = useGeneralNotes(person.id);
  const [initialText] = useState(storedText);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: initialText },
  });

  const { save, isSaving, guardRef } = useSaveAndLeave(({ text }: z.infer<typeof formSchema>) => {
    const notes = resolveNoteText({ initial: initialText, typed: text, stored: storedText });
    return commit(
      person.isMe
        ? putRecord(personalNotesCollection, { id: ME_ID, notes })
        : patchRecord(clientCollection, person.id, { notes }),
    );
  });

  return (
    <Screen
      header={<ScreenHeader title="General notes" />}
      footer={<Button label="Save notes" isLoading={isSaving} onPress={handleSubmit(save)} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={person.isMe ? 'About my skin' : `About ${getFirstName(person.name)}`}
        placeholder={getNoteWording(person).generalPrompt}
        multiline
        autoFocus={initialText === ''}
        className="h-60"
      />
      <DiscardGuard ref={guardRef} isDirty={formState.isDirty} />
    </Screen>
  );
}

export function GeneralNotesScreen({
  route,
}: StaticScreenProps<{ personId: string }>): ReactElement {
  const person = usePerson(route.params.personId);
  return person ? <GeneralNotesForm person={person} /> : <MissingPersonScreen />;
}
