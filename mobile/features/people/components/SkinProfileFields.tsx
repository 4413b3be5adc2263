import type { ReactElement } from 'react';

import { Field, MultipleChoiceChips, SingleChoiceChips } from '@/components/ui';
import { concernLabels, skinTypeLabels } from '@/constants/skin';
import type { SkinProfile } from '@/features/profile';
import { buildOptions } from '@/lib/options';

import { ContraindicationsField } from './ContraindicationsField';
import { SensitivitiesField } from './SensitivitiesField';

interface SkinProfileFieldsProps {
  value: SkinProfile;
  onChange: (value: SkinProfile) => void;
}

export function SkinProfileFields({ value, onChange }: SkinProfileFieldsProps): ReactElement {
  return (
    <>
      <Field label="Skin type">
        <SingleChoiceChips
          label="Skin type"
          options={buildOptions(skinTypeLabels)}
          value={value.skinType}
          onChange={(skinType) => onChange({ ...value, skinType })}
        />
      </Field>
      <Field label="Concerns">
        <MultipleChoiceChips
          label="Concerns"
          options={buildOptions(concernLabels)}
          values={value.concerns}
          onChange={(concerns) => onChange({ ...value, concerns })}
        />
      </Field>
      <SensitivitiesField
        value={value.sensitivities}
        onChange={(sensitivities) => onChange({ ...value, sensitivities })}
      />
      <ContraindicationsField
        value={value.contraindications}
        onChange={(contraindications) => onChange({ ...value, contraindications })}
      />
    </>
  );
}
