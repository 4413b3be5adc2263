import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  DiscardGuard,
  FormDateField,
  FormTextField,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { type Photo, photoCollection, StoredPhoto } from '@/features/photos';
import { useToday } from '@/hooks/clock';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { calendarDateSchema } from '@/lib/dates';
import { patchRecord, useRecord } from '@/store';

import { MissingPhotoScreen } from '../components/MissingPhotoScreen';
import { noteTextSchema, resolveNoteText } from '../noteText';
import { getPhotoDate, replaceDate } from '../timeline';

const formSchema = z.object({ date: calendarDateSchema, note: noteTextSchema });

function PhotoForm({ photo }: { photo: Photo }): ReactElement {
  const today = useToday();
  const commit = useCommit();
  const [initialValues] = useState({ date: getPhotoDate(photo), note: photo.note });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });

  const { save, isSaving, guardRef } = useSaveAndLeave(
    ({ date, note }: z.infer<typeof formSchema>) =>
      commit(
        patchRecord(photoCollection, photo.id, {
          takenAt: date === initialValues.date ? photo.takenAt : replaceDate(photo.takenAt, date),
          note: resolveNoteText({ initial: initialValues.note, typed: note, stored: photo.note }),
        }),
      ),
  );

  return (
    <Screen
      header={<ScreenHeader title="Date and note" />}
      footer={<Button label="Save changes" isLoading={isSaving} onPress={handleSubmit(save)} />}
    >
      <View className="flex-row items-end gap-3">
        <StoredPhoto
          photo={photo}
          size="thumbnail"
          label="Photo"
          className="h-[76px] w-[76px] rounded-field"
        />
        <View className="flex-1">
          <FormDateField control={control} name="date" label="Date taken" maximumDate={today} />
        </View>
      </View>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What do you notice, and what changed since the last photo?"
        multiline
        className="h-44"
      />
      <DiscardGuard ref={guardRef} isDirty={formState.isDirty} />
    </Screen>
  );
}

export function PhotoFormScreen({ route }: StaticScreenProps<{ photoId: string }>): ReactElement {
  const photo = useRecord(photoCollection, route.params.photoId);
  return photo ? <PhotoForm key={photo.id} photo={photo} /> : <MissingPhotoScreen />;
}
