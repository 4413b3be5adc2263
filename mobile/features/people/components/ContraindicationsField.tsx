import type { ReactElement } from 'react';

import { CheckboxRow, Field, ListGroup } from '@/components/ui';
import { type Contraindication, contraindicationLabels } from '@/constants/skin';
import { buildOptions } from '@/lib/options';

const DESCRIPTIONS: Partial<Record<Contraindication, string>> = {
  recent_isotretinoin: 'Now or in the last 6 months',
  prescription_retinoid: 'Such as tretinoin',
  recent_procedure: 'In the last 2 weeks',
};

interface ContraindicationsFieldProps {
  /** Null is unanswered, and an empty list is "None of these". */
  value: Contraindication[] | null;
  onChange: (value: Contraindication[] | null) => void;
  error?: string;
}

export function ContraindicationsField({
  value,
  onChange,
  error,
}: ContraindicationsFieldProps): ReactElement {
  function setChecked(contraindication: Contraindication, isChecked: boolean): void {
    const others = (value ?? []).filter((other) => other !== contraindication);
    if (isChecked) onChange([...others, contraindication]);
    else onChange(others.length > 0 ? others : null);
  }

  return (
    <Field label="Contraindications" hint={value ? undefined : 'Not answered yet.'} error={error}>
      <ListGroup>
        {buildOptions(contraindicationLabels).map((option) => (
          <CheckboxRow
            key={option.value}
            title={option.label}
            subtitle={DESCRIPTIONS[option.value]}
            isChecked={value?.includes(option.value) ?? false}
            onChange={(isChecked) => setChecked(option.value, isChecked)}
          />
        ))}
        <CheckboxRow
          title="None of these"
          isChecked={value?.length === 0}
          onChange={(isChecked) => onChange(isChecked ? [] : null)}
        />
      </ListGroup>
    </Field>
  );
}
