import { useAsyncAction } from '@/hooks/useAsyncAction';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet, Button, FormTextField } from '@/components/ui';
import { useCommit } from '@/hooks/useCommit';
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
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(goalFormSchema),
    values: { goalHours: String(settings.goalHours ?? '') },
  });

  const { run: saveGoal } = useAsyncAction(async (values: { goalHours: number | null }) => {
    if (await commit(putRecord(ceuSettingsCollection, { ...settings, ...values }))) onClose();
  });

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
