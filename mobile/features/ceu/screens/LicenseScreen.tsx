import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import {
  Button,
  DiscardGuard,
  FormDateField,
  FormTextField,
  ListGroup,
  Notice,
  Screen,
  ScreenHeader,
  SwitchRow,
  Text,
  TextButton,
} from '@/components/ui';
import { ME_ID, type Profile, profileCollection, useProfile } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { pickChangedFields } from '@/lib/changedFields';
import { patchRecord, putRecord } from '@/store';

import { useCeuSettings } from '../hooks/useCeuInputs';
import { ceuSettingsCollection } from '../schema';

const MAX_TEXT_LENGTH = 80;

type LicenseValues = Pick<Profile, 'name' | 'licenseNumber' | 'licenseExpiry'> & {
  hasRenewalReminders: boolean;
};

export function LicenseScreen(): ReactElement {
  const { name, licenseNumber, licenseExpiry } = useProfile();
  const settings = useCeuSettings();
  const commit = useCommit();
  const { isGranted, requestPermission, requestOrOpenSettings } = useReminderPermission();
  const [initialFields] = useState({ name, licenseNumber, licenseExpiry });
  const { control, handleSubmit, formState, setFocus, setValue } = useForm<LicenseValues>({
    defaultValues: { ...initialFields, hasRenewalReminders: settings.hasRenewalReminders },
  });
  const hasExpiryDate = useWatch({ control, name: 'licenseExpiry' }) !== null;
  const { field: remindersField } = useController({ control, name: 'hasRenewalReminders' });

  const { save, isSaving, guardRef } = useSaveAndLeave(
    async ({ hasRenewalReminders, ...values }: LicenseValues) => {
      const fields = {
        ...values,
        name: values.name.trim(),
        licenseNumber: values.licenseNumber.trim(),
      };
      const isSaved = await commit(
        patchRecord(profileCollection, ME_ID, pickChangedFields(initialFields, fields)),
        putRecord(ceuSettingsCollection, { ...settings, hasRenewalReminders }),
      );
      if (isSaved && hasRenewalReminders && values.licenseExpiry) await requestPermission();
      return isSaved;
    },
  );

  return (
    <Screen
      header={<ScreenHeader title="License details" />}
      footer={<Button label="Save details" isLoading={isSaving} onPress={handleSubmit(save)} />}
    >
      <Text color="textMuted">All optional. They print on your hours card and certificates.</Text>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('licenseNumber')}
      />
      <FormTextField
        control={control}
        name="licenseNumber"
        label="License number"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
      <FormDateField
        control={control}
        name="licenseExpiry"
        label="Expiration date"
        hint="Your renewal period ends on this day. Update it each time you renew."
      />
      {hasExpiryDate && (
        <>
          <TextButton
            label="Remove expiration date"
            className="-my-2 self-start"
            onPress={() => setValue('licenseExpiry', null, { shouldDirty: true })}
          />
          <ListGroup>
            <SwitchRow
              title="Renewal reminders"
              subtitle="90, 30 and 7 days before"
              icon="notifications-outline"
              isChecked={remindersField.value}
              onChange={remindersField.onChange}
            />
          </ListGroup>
        </>
      )}
      {licenseExpiry !== null && remindersField.value && isGranted === false && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message="Notifications are off for Lamella, so reminders can’t reach you."
          action={{ label: 'Allow notifications', onPress: requestOrOpenSettings }}
        />
      )}
      <DiscardGuard ref={guardRef} isDirty={formState.isDirty} />
    </Screen>
  );
}
