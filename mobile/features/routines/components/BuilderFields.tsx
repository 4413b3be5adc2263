import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CheckboxRow, Icon, ListGroup, ListRow, OptionCard, useToast } from '@/components/ui';
import { type Concern, concernLabels, type SkinType, skinTypeLabels } from '@/constants/skin';
import { buildOptions } from '@/lib/options';

import {
  describeStep,
  filterByTime,
  patchStep,
  type StepsUpdate,
  timeOptions,
} from '../rules/steps';
import type { Step } from '../schema';
import { WeekdayField } from './WeekdayField';

const concernDescriptions: Record<Concern, string> = {
  breakouts: 'Pimples that come and go',
  congestion: 'Blackheads and clogged pores',
  redness: 'Flushed or blotchy areas',
  dryness: 'Flaky, rough, short of oil',
  dehydration: 'Tight and crepey, short of water',
  oiliness: 'Shine that soon returns',
  dullness: 'A flat, tired look',
  dark_spots: 'Marks from sun or blemishes',
  uneven_texture: 'Bumpy or rough to the touch',
  fine_lines: 'Around the eyes, mouth or brow',
  loss_of_firmness: 'Less bounce, softer contours',
  sensitivity: 'Stings or itches easily',
};

const skinTypeDescriptions: Record<SkinType, string> = {
  dry: 'Feels tight or flaky, with small pores',
  oily: 'Shiny by midday, with visible pores',
  combination: 'Oily forehead and nose, drier cheeks',
  normal: 'Comfortable, rarely tight or shiny',
  sensitive: 'Stings or flushes with new products',
};

interface ConcernChecklistProps {
  values: Concern[];
  onChange: (concerns: Concern[]) => void;
}

export function ConcernChecklist({ values, onChange }: ConcernChecklistProps): ReactElement {
  return (
    <ListGroup>
      {buildOptions(concernLabels).map(({ value, label }) => (
        <CheckboxRow
          key={value}
          title={label}
          subtitle={concernDescriptions[value]}
          isChecked={values.includes(value)}
          onChange={(isChecked) =>
            onChange(isChecked ? [...values, value] : values.filter((other) => other !== value))
          }
        />
      ))}
    </ListGroup>
  );
}

interface SkinTypeOptionsProps {
  value: SkinType | null;
  onChange: (skinType: SkinType) => void;
}

export function SkinTypeOptions({ value, onChange }: SkinTypeOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Skin type" className="gap-3">
      {buildOptions(skinTypeLabels).map((option) => (
        <OptionCard
          key={option.value}
          title={option.label}
          subtitle={skinTypeDescriptions[option.value]}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface FrequencyListProps {
  steps: readonly Step[];
  onChange: (update: StepsUpdate) => void;
}

/** Every step, with the weekdays of one of them open for editing. */
export function FrequencyList({ steps, onChange }: FrequencyListProps): ReactElement {
  const showToast = useToast();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const usedTimes = timeOptions.filter(({ value }) => filterByTime(steps, value).length > 0);

  function setWeekdays(stepId: string, weekdays: number[]): void {
    if (weekdays.length > 0) onChange((current) => patchStep(current, stepId, { weekdays }));
    else showToast({ message: 'A step needs at least one day.', tone: 'info' });
  }

  return (
    <>
      {usedTimes.map(({ value: time, label }) => (
        <ListGroup key={time} title={label}>
          {filterByTime(steps, time).map((step) => (
            <View key={step.id}>
              <ListRow
                title={step.product}
                subtitle={describeStep(step)}
                trailing={
                  <Icon
                    name={step.id === expandedId ? 'chevron-up' : 'chevron-down'}
                    size={18}
                    color="textSubtle"
                  />
                }
                onPress={() => setExpandedId(step.id === expandedId ? null : step.id)}
              />
              {step.id === expandedId && (
                <View className="-mt-1 pb-3">
                  <WeekdayField
                    label={`Days for ${step.product}`}
                    value={step.weekdays}
                    onChange={(weekdays) => setWeekdays(step.id, weekdays)}
                  />
                </View>
              )}
            </View>
          ))}
        </ListGroup>
      ))}
    </>
  );
}
