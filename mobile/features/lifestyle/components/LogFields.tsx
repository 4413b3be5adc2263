import { formatFluidOunces } from '@/lib/fluidOunces';
import type { ReactElement } from 'react';

import { ListGroup, MultipleChoiceChips, NumberStepper, SectionHeader } from '@/components/ui';
import { concernLabels } from '@/constants/skin';
import { buildOptions } from '@/lib/options';

import type { LogValues } from '../schema';
import { StressRow } from './StressRow';

export const SLEEP_RANGE = { min: 0, max: 16, step: 0.5, unit: 'h' };
export const SUN_RANGE = { min: 0, max: 720, step: 15, unit: 'min' };
const WATER_RANGE = { min: 0, max: 8, step: 0.25, unit: 'L' };

interface LogFieldsProps {
  values: LogValues;
  onChange: (fields: Partial<LogValues>) => void;
}

export function LogFields({ values, onChange }: LogFieldsProps): ReactElement {
  return (
    <>
      <ListGroup>
        <NumberStepper
          label="Sleep"
          {...SLEEP_RANGE}
          value={values.sleepH}
          onChange={(sleepH) => onChange({ sleepH })}
        />
        <NumberStepper
          label="Water"
          detail={formatFluidOunces(values.waterL)}
          {...WATER_RANGE}
          value={values.waterL}
          onChange={(waterL) => onChange({ waterL })}
        />
        <NumberStepper
          label="Sun"
          {...SUN_RANGE}
          value={values.sunMin}
          onChange={(sunMin) => onChange({ sunMin })}
        />
        <StressRow value={values.stress} onChange={(stress) => onChange({ stress })} />
      </ListGroup>
      <SectionHeader title="Concern Checklist" />
      <MultipleChoiceChips
        label="Concerns"
        options={buildOptions(concernLabels)}
        values={values.concerns}
        onChange={(concerns) => onChange({ concerns })}
      />
    </>
  );
}
