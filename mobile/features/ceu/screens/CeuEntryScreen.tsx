import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  DiscardGuard,
  FormDateField,
  FormSelectField,
  FormTextField,
  Screen,
  ScreenHeader,
  useToast,
} from '@/components/ui';
import { usePhotoPicker } from '@/features/photos';
import { useToday } from '@/hooks/clock';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import type { CalendarDate } from '@/lib/dates';
import { buildOptions } from '@/lib/options';
import { useRecord } from '@/store';

import { categoryLabels } from '../categories';
import { type Certificate, CertificateField } from '../components/CertificateField';
import { DeleteEntryButton } from '../components/DeleteEntryButton';
import { useCeuSummary } from '../hooks/useCeuInputs';
import { useSaveEntry } from '../hooks/useSaveEntry';
import { createEntryFormSchema, type EntryFormInput, type EntryFormValues } from '../rules/forms';
import { type CeuEntry, ceuEntryCollection } from '../schema';

/** `draft` restores the typed values after Android has killed the app behind the camera. */
type CeuEntryScreenProps = StaticScreenProps<
  { entryId?: string; draft?: EntryFormInput } | undefined
>;

function getInitialValues(entry: CeuEntry | undefined, today: CalendarDate): EntryFormInput {
  if (!entry) return { title: '', provider: '', hours: '', category: 'general', date: today };
  const { title, provider, hours, category, date } = entry;
  return { title, provider, hours: String(hours), category, date };
}

function getStoredCertificate(entry: CeuEntry | undefined): Certificate {
  return entry?.certificatePhotoUri
    ? { status: 'stored', uri: entry.certificatePhotoUri, remoteKey: entry.certificateRemoteKey }
    : { status: 'none' };
}

export function CeuEntryScreen({ route }: CeuEntryScreenProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const period = useCeuSummary()?.period;
  const [entry] = useState(useRecord(ceuEntryCollection, route.params?.entryId));
  const [changedCertificate, setChangedCertificate] = useState<Certificate>();
  const certificate = changedCertificate ?? getStoredCertificate(entry);

  const { control, handleSubmit, formState, getValues, setFocus } = useForm({
    resolver: zodResolver(createEntryFormSchema(today)),
    defaultValues: route.params?.draft ?? getInitialValues(entry, today),
  });
  const photoPicker = usePhotoPicker({
    title: 'Add certificate photo',
    onPicked: ({ uri }) => setChangedCertificate({ status: 'picked', uri }),
    getRecoveryParams: () => ({ draft: getValues() }),
  });
  const saveEntry = useSaveEntry(entry);
  const { save, isSaving, guardRef } = useSaveAndLeave(async (values: EntryFormValues) => {
    const isSaved = await saveEntry(values, certificate);
    if (isSaved && period && values.date < period.start) {
      showToast({ message: 'Saved under Earlier: its date is before this period.', tone: 'info' });
    }
    return isSaved;
  });

  function navigateAfterDeletion(): void {
    guardRef.current?.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={entry ? 'Edit hours' : 'Log hours'}
          trailing={entry && <DeleteEntryButton entry={entry} onDeleted={navigateAfterDeletion} />}
        />
      }
      footer={<Button label="Save hours" isLoading={isSaving} onPress={handleSubmit(save)} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Course title"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('provider')}
      />
      <FormTextField
        control={control}
        name="provider"
        label="Provider"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('hours')}
      />
      <FormTextField control={control} name="hours" label="Hours" keyboardType="decimal-pad" />
      <FormSelectField
        control={control}
        name="category"
        label="Category"
        options={buildOptions(categoryLabels)}
      />
      <FormDateField control={control} name="date" label="Date completed" maximumDate={today} />
      <CertificateField
        certificate={certificate}
        onChoose={photoPicker.chooseSource}
        onRemove={() => setChangedCertificate({ status: 'none' })}
      />
      {photoPicker.sheets}
      <DiscardGuard
        ref={guardRef}
        isDirty={formState.isDirty || changedCertificate !== undefined}
      />
    </Screen>
  );
}
