import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet, Button, FormTextField } from '@/components/ui';
import { SAVE_FAILED_MESSAGE, useCommit } from '@/hooks/useCommit';
import { putRecord } from '@/store';

import { useCeuSettings } from '../hooks/useCeuInputs';
import { goalFormSchema } from '../rules/forms';
import { ceuSettingsCollection } from '../schema';

interface GoalSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function GoalSheet({ isVisible, onClose }: GoalSheetProps): ReactElement {
  const settings = useCeuSettings();
  const commit = useCommit();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(goalFormSchema),
    values: { goalHours: String(settings.goalHours ?? '') },
  });

  async function saveGoal(values: { goalHours: number | null }): Promise<void> {
    if (await commit(putRecord(ceuSettingsCollection, { ...settings, ...values }))) onClose();
    else setError('goalHours', { message: SAVE_FAILED_MESSAGE });
  }

  return (
    <BottomSheet
      title="Personal goal"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <Button label="Save goal" onPress={handleSubmit(saveGoal)} />
          {settings.goalHours !== null && (
            <Button
              label="Remove goal"
              variant="outline"
              onPress={() => saveGoal({ goalHours: null })}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="goalHours"
        label="Goal in hours"
        hint="CEU hours and study hours both count toward it."
        keyboardType="decimal-pad"
      />
    </BottomSheet>
  );
}
