import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, DiscardGuard, FormTextField, Screen, ScreenHeader } from '@/components/ui';
import {
  type Client,
  clientCollection,
  MissingPersonScreen,
  pickSkinProfile,
  SkinProfileFields,
} from '@/features/people';
import { EMPTY_SKIN_PROFILE, skinProfileSchema } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { calendarDateSchema, getTimestamp } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { patchRecord, putRecord, useAppDispatch, useRecord } from '@/store';

import { WithdrawConsentSheet } from '../components/DeletionSheets';
import { PhotoConsentField } from '../components/PhotoConsentField';
import { planConsentWithdrawal } from '../deletion';

const MAX_NAME_LENGTH = 80;

const formSchema = z.object({
  displayName: z
    .string()
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .min(1, 'Enter the client’s name.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  skinProfile: skinProfileSchema,
  photoConsentDate: calendarDateSchema.nullable(),
});

type FormValues = z.infer<typeof formSchema>;

function toClientFields({
  skinProfile,
  ...fields
}: FormValues): Omit<Client, 'id' | 'notes' | 'createdAt'> {
  return { ...fields, ...skinProfile };
}

function ClientForm({ client }: { client: Client | undefined }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const [clientId] = useState(() => client?.id ?? createId());
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);
  const [initialValues] = useState<FormValues>({
    displayName: client?.displayName ?? '',
    skinProfile: pickSkinProfile(client ?? EMPTY_SKIN_PROFILE),
    photoConsentDate: client?.photoConsentDate ?? null,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });

  function isWithdrawal(values: FormValues): boolean {
    return initialValues.photoConsentDate !== null && values.photoConsentDate === null;
  }

  function saveClient(values: FormValues): Promise<boolean> {
    const fields = toClientFields(values);
    if (!client) {
      return commit(
        putRecord(clientCollection, {
          ...fields,
          id: clientId,
          notes: '',
          createdAt: getTimestamp(),
        }),
      );
    }
    return commit(
      patchRecord(clientCollection, clientId, fields, toClientFields(initialValues)),
      ...(isWithdrawal(values) ? dispatch(planConsentWithdrawal(clientId)) : []),
    );
  }

  const { save, isSaving, guardRef } = useSaveAndLeave(
    saveClient,
    client
      ? undefined
      : () => navigation.dispatch(StackActions.replace('Client', { personId: clientId })),
  );
  const submitForm = handleSubmit((values) =>
    isWithdrawal(values) ? setIsConfirmingWithdrawal(true) : save(values),
  );

  return (
    <Screen
      header={<ScreenHeader title={client ? 'Edit client' : 'New client'} />}
      footer={<Button label="Save client" isLoading={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="A first name and an initial are enough."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="skinProfile"
        render={({ field }) => <SkinProfileFields value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="photoConsentDate"
        render={({ field }) => (
          <PhotoConsentField
            value={field.value}
            savedValue={initialValues.photoConsentDate}
            onChange={field.onChange}
          />
        )}
      />
      <WithdrawConsentSheet
        clientId={clientId}
        name={initialValues.displayName}
        isVisible={isConfirmingWithdrawal}
        onClose={() => setIsConfirmingWithdrawal(false)}
        onConfirm={handleSubmit(save)}
      />
      <DiscardGuard ref={guardRef} isDirty={formState.isDirty} />
    </Screen>
  );
}

export function ClientFormScreen({
  route,
}: StaticScreenProps<{ clientId?: string } | undefined>): ReactElement {
  const clientId = route.params?.clientId;
  const client = useRecord(clientCollection, clientId);
  return clientId && !client ? (
    <MissingPersonScreen />
  ) : (
    <ClientForm key={clientId} client={client} />
  );
}
