import type { ReactElement } from 'react';

import { IconButton, ListGroup, ListRow, useToast } from '@/components/ui';

import { type StepsUpdate, timeDetails, upsertStep } from '../rules/steps';
import type { Step } from '../schema';

interface StepOptionsProps {
  title: string;
  options: readonly Step[];
  steps: readonly Step[];
  onChange: (update: StepsUpdate) => void;
}

/** Offers the `options` that are not among `steps` yet. */
export function StepOptions({
  title,
  options,
  steps,
  onChange,
}: StepOptionsProps): ReactElement | null {
  const showToast = useToast();
  const unusedOptions = options.filter(
    (option) => !steps.some(({ id, product }) => id === option.id || product === option.product),
  );
  if (unusedOptions.length === 0) return null;

  function addOption(option: Step): void {
    onChange((current) => upsertStep(current, option));
    showToast({ message: `Added to the ${timeDetails[option.time].noun} steps` });
  }

  return (
    <ListGroup title={title}>
      {unusedOptions.map((option) => (
        <ListRow
          key={option.id}
          title={option.product}
          subtitle={option.reason}
          trailing={
            <IconButton
              icon="add"
              label={`Add ${option.product}`}
              onPress={() => addOption(option)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
