import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  Field,
  FormDateField,
  FormTextField,
  SegmentedControl,
  SingleChoiceChips,
  TextButton,
} from '@/components/ui';
import { useToday } from '@/hooks/clock';

import {
  applyStepForm,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_PRODUCT_LENGTH,
  stepFormSchema,
  type StepFormValues,
} from '../rules/stepForm';
import {
  filterByTime,
  MAX_STEPS_PER_TIME,
  STEP_ACTIONS,
  timeDetails,
  timeOptions,
} from '../rules/steps';
import type { Step } from '../schema';
import { ActivesField } from './ActivesField';
import { WeekdayField } from './WeekdayField';

const actionOptions = STEP_ACTIONS.map((action) => ({ value: action, label: action }));

interface StepSheetProps {
  /** Read once. Change the sheet's `key` to edit another step. */
  step: Step;
  routineSteps: readonly Step[];
  isVisible: boolean;
  onClose: () => void;
  onSubmit: (step: Step) => void;
  onDelete: () => void;
}

export function StepSheet({
  step,
  routineSteps,
  isVisible,
  onClose,
  onSubmit,
  onDelete,
}: StepSheetProps): ReactElement {
  const today = useToday();
  const form = useForm<StepFormValues>({
    resolver: zodResolver(stepFormSchema),
    defaultValues: { ...step, typedActives: '' },
  });
  const { control, formState } = form;
  const isEditedStep = ({ id }: Step): boolean => id === step.id;
  const isNew = !routineSteps.some(isEditedStep);

  const submitStep = form.handleSubmit((values) => {
    const stepsAtTime = filterByTime(routineSteps, values.time);
    if (stepsAtTime.length >= MAX_STEPS_PER_TIME && !stepsAtTime.some(isEditedStep)) {
      form.setError('time', {
        message: `The ${timeDetails[values.time].noun} already has ${MAX_STEPS_PER_TIME} steps. Remove one first.`,
      });
      return;
    }
    onSubmit(applyStepForm(step, values));
    onClose();
  });

  return (
    <BottomSheet
      title={isNew ? 'Add a step' : 'Edit step'}
      isVisible={isVisible}
      // Dismissing the sheet keeps what was entered. Only Cancel discards it.
      onClose={formState.isDirty ? () => submitStep() : onClose}
      footer={
        <View className="flex-row gap-3">
          <Button label="Cancel" variant="outline" className="flex-1" onPress={onClose} />
          <Button label={isNew ? 'Add step' : 'Done'} className="flex-1" onPress={submitStep} />
        </View>
      }
    >
      <FormTextField
        control={control}
        name="product"
        label="Product"
        placeholder="Niacinamide serum"
        returnKeyType="done"
        maxLength={MAX_PRODUCT_LENGTH}
      />
      <ActivesField form={form} />
      <Controller
        control={control}
        name="action"
        render={({ field }) => (
          <Field label="Action">
            <SingleChoiceChips
              label="Action"
              options={actionOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Field
        label="When"
        error={formState.errors.time?.message ?? formState.errors.weekdays?.message}
      >
        <Controller
          control={control}
          name="time"
          render={({ field }) => (
            <SegmentedControl
              label="Time of day"
              options={timeOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="weekdays"
          render={({ field }) => (
            <WeekdayField label="Days" value={field.value} onChange={field.onChange} />
          )}
        />
      </Field>
      <FormDateField
        control={control}
        name="startDate"
        label="Start date"
        placeholder="Right away"
        minimumDate={today}
      />
      <FormTextField
        control={control}
        name="instructions"
        label="How to use"
        hint="Optional. Prints on the home-care plan."
        multiline
        maxLength={MAX_INSTRUCTIONS_LENGTH}
      />
      {!isNew && (
        <TextButton
          label="Delete step"
          icon="trash-outline"
          color="danger"
          onPress={() => {
            onDelete();
            onClose();
          }}
        />
      )}
    </BottomSheet>
  );
}
