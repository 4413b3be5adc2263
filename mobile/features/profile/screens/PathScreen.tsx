import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  DiscardGuard,
  FormSelectField,
  Notice,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { stateNames } from '@/constants/states';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { useCommit } from '@/hooks/useCommit';
import { buildOptions } from '@/lib/options';
import { patchRecord } from '@/store';

import { PathOptions } from '../components/PathOptions';
import { useProfile } from '../hooks';
import { careerStageLabels, ME_ID, profileCollection, profileSchema } from '../schema';

const formSchema = profileSchema
  .pick({ path: true, careerStage: true, state: true })
  .refine(({ path, careerStage }) => path === 'personal' || careerStage !== null, {
    path: ['careerStage'],
    error: 'Choose your career stage.',
  })
  .refine(({ path, state }) => path === 'personal' || state !== null, {
    path: ['state'],
    error: 'Choose your home state.',
  });

export function PathScreen(): ReactElement {
  const { path, careerStage, state } = useProfile();
  const commit = useCommit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { path, careerStage, state },
  });
  const { field: pathField } = useController({ control, name: 'path' });
  const { save, isSaving, guardRef } = useSaveAndLeave((values: z.infer<typeof formSchema>) =>
    commit(patchRecord(profileCollection, ME_ID, values)),
  );

  return (
    <Screen
      header={<ScreenHeader title="Your path" />}
      footer={<Button label="Save changes" isLoading={isSaving} onPress={handleSubmit(save)} />}
    >
      <PathOptions value={pathField.value} onChange={pathField.onChange} />
      {pathField.value === 'professional' && (
        <>
          <FormSelectField
            control={control}
            name="careerStage"
            label="Career stage"
            options={buildOptions(careerStageLabels)}
          />
          <FormSelectField
            control={control}
            name="state"
            label="Home state"
            options={buildOptions(stateNames)}
          />
        </>
      )}
      <Notice
        tone="neutral"
        message="Switching erases nothing. Your hours, clients and routines are here when you switch back."
      />
      <DiscardGuard ref={guardRef} isDirty={formState.isDirty} />
    </Screen>
  );
}
