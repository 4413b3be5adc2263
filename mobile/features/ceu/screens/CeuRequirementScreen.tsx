import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useFieldArray, useForm } from 'react-hook-form';

import {
  Button,
  DiscardGuard,
  FormSelectField,
  FormTextField,
  ListGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  SelectField,
  SwitchRow,
  Text,
} from '@/components/ui';
import { MissingContentScreen } from '@/features/content';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { buildOptions } from '@/lib/options';
import { deleteRecord, putRecord, type RecordChange } from '@/store';

import { categoryLabels } from '../categories';
import { StateRuleCard } from '../components/StateRuleCard';
import { useCeuInputs } from '../hooks/useCeuInputs';
import { requirementFormSchema, type RequirementFormValues } from '../rules/forms';
import { isInPeriod } from '../rules/periods';
import { buildCeuSummary, type CeuInputs, getOwnRequirementId, getPeriod } from '../rules/summary';
import { ownRequirementCollection } from '../schema';

const TITLE = 'Required hours';
const COMMON_PERIOD_MONTHS = [12, 24, 36, 48];
const DEFAULT_PERIOD_MONTHS = 24;

/** Null `values` return the user to the state's rule. */
function buildRequirementChange(
  inputs: CeuInputs,
  values: RequirementFormValues | null,
): RecordChange {
  const id = getOwnRequirementId(inputs.profile);
  if (values === null) return deleteRecord(ownRequirementCollection, id);
  const period = getPeriod(inputs, values, 0);
  return putRecord(ownRequirementCollection, {
    ...values,
    id,
    categoryMins: values.categoryMins.filter(({ hours }) => hours > 0),
    effectiveDate: isInPeriod(inputs.today, period) ? inputs.today : period.end,
  });
}

function RequirementForm({ inputs }: { inputs: CeuInputs }): ReactElement {
  const commit = useCommit();
  const { requirement, isOwnRequirement, needsConfirmation, stateRule } = buildCeuSummary(inputs);
  const periodMonths = requirement?.periodMonths ?? DEFAULT_PERIOD_MONTHS;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(requirementFormSchema),
    defaultValues: {
      hoursRequired: String(requirement?.hoursRequired ?? ''),
      periodMonths: String(periodMonths),
      categoryMins: (requirement?.categoryMins ?? []).map((minimum) => ({
        ...minimum,
        hours: String(minimum.hours),
      })),
      // An exception to a state's rule ends with its period unless the user says otherwise.
      isRecurring: isOwnRequirement ? inputs.ownRequirement?.isRecurring === true : !stateRule,
    },
  });
  const { fields: minimums, append: appendMinimum } = useFieldArray({
    control,
    name: 'categoryMins',
  });
  const { field: recurringField } = useController({ control, name: 'isRecurring' });
  const { save, isSaving, guardRef } = useSaveAndLeave((values: RequirementFormValues | null) =>
    commit(buildRequirementChange(inputs, values)),
  );
  const unusedTopics = buildOptions(categoryLabels).filter(
    ({ value }) => value !== 'general' && !minimums.some(({ topics }) => topics.includes(value)),
  );

  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={
        <Button
          label={needsConfirmation ? 'Confirm these hours' : 'Save required hours'}
          isLoading={isSaving}
          onPress={handleSubmit(save)}
        />
      }
    >
      <Text color="textMuted">
        A first renewal, many years licensed or an advanced license can change what you need. Enter
        what your board told you.
      </Text>
      <FormTextField
        control={control}
        name="hoursRequired"
        label="Total hours"
        keyboardType="decimal-pad"
      />
      <FormSelectField
        control={control}
        name="periodMonths"
        label="Renewal period"
        options={[...new Set([...COMMON_PERIOD_MONTHS, periodMonths])].map((months) => ({
          value: String(months),
          label: `${months} months`,
        }))}
      />
      <ListGroup>
        <SwitchRow
          title="Keep for later renewals"
          subtitle="Leave off for a one-time exception"
          isChecked={recurringField.value}
          onChange={recurringField.onChange}
        />
      </ListGroup>
      <SectionHeader title="Minimum hours by category" />
      {minimums.map(({ id, category }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`categoryMins.${index}.hours`}
          label={category}
          keyboardType="decimal-pad"
        />
      ))}
      {unusedTopics.length > 0 && (
        <SelectField
          label="Add a category"
          options={unusedTopics}
          value={null}
          onChange={(topic) =>
            appendMinimum({ category: categoryLabels[topic], hours: '1', topics: [topic] })
          }
        />
      )}
      {stateRule && <StateRuleCard rule={stateRule} />}
      {isOwnRequirement && (
        <Button
          label={stateRule ? 'Use the state’s rule again' : 'Remove my requirement'}
          variant="outline"
          onPress={() => save(null)}
        />
      )}
      <DiscardGuard ref={guardRef} isDirty={formState.isDirty} />
    </Screen>
  );
}

export function CeuRequirementScreen(): ReactElement {
  const inputs = useCeuInputs();
  return inputs ? <RequirementForm inputs={inputs} /> : <MissingContentScreen title={TITLE} />;
}
