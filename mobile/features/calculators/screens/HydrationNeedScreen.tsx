import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  ListGroup,
  Notice,
  NumberStepper,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/components/ui';
import { palette } from '@/constants/theme';
import { calculateAverage, useRecentLogs } from '@/features/lifestyle';
import { roundToDecimals } from '@/lib/numbers';
import { buildOptions } from '@/lib/options';

import { CalculatorScreen } from '../components/CalculatorScreen';
import { ContributionBar } from '../components/ContributionBar';
import { ResultCard } from '../components/ResultCard';
import {
  calculateHydrationNeed,
  describeExerciseChange,
  formatVolume,
  type HydrationInputs,
  KG_PER_POUND,
} from '../rules/hydration';
import { useCalculatorInputs } from '../useCalculatorInputs';

const FORMULA_LINES = [
  '28 mL for each kg of body weight',
  '+ 0.5 L for each hour of exercise',
  '+ 0.5 L in hot weather',
  '+ 0.3 L pregnant, or 0.7 L nursing',
  'Limited to 1.5 to 4.5 L',
];
const BASIS =
  'A common rule gives adults 35 mL of water for each kg, and about 80% of that comes from drinks. The amounts for pregnancy and nursing are from the European Food Safety Authority (2010). If a clinician has given you a fluid target, follow that one.';

const LIFE_STAGE_LABELS = { neither: 'Neither', pregnant: 'Pregnant', nursing: 'Nursing' };
const UNIT_SYSTEM_LABELS = { us: 'lb and oz', metric: 'kg and L' };
const WEIGHT_UNITS = {
  us: { kgPerUnit: KG_PER_POUND, range: { unit: 'lb', min: 66, max: 552, step: 5 } },
  metric: { kgPerUnit: 1, range: { unit: 'kg', min: 30, max: 250, step: 1 } },
};

export function HydrationNeedScreen(): ReactElement {
  const logs = useRecentLogs();
  const [{ weightKg, unitSystem }, updateInputs] = useCalculatorInputs();
  const [day, setDay] = useState<Omit<HydrationInputs, 'weightKg'>>({
    exerciseMinutes: 0,
    isHot: false,
    lifeStage: 'neither',
  });
  const inputs = { ...day, weightKg };
  const { liters, parts } = calculateHydrationNeed(inputs);
  const { kgPerUnit, range } = WEIGHT_UNITS[unitSystem];

  return (
    <CalculatorScreen title="Hydration Need" formulaLines={FORMULA_LINES} basis={BASIS}>
      <ResultCard
        title="Daily drinks, for adults"
        value={formatVolume(liters, unitSystem)}
        badge={
          logs.length > 0
            ? `You log ${formatVolume(calculateAverage(logs, 'water'), unitSystem)}`
            : undefined
        }
      >
        <ContributionBar
          formatValue={(value) => formatVolume(value, unitSystem)}
          parts={[
            { label: 'Weight', value: parts.weight, color: palette.sky },
            { label: 'Exercise', value: parts.exercise, color: palette.sage },
            { label: 'Heat', value: parts.heat, color: palette.gold },
            ...(day.lifeStage === 'neither'
              ? []
              : [
                  {
                    label: LIFE_STAGE_LABELS[day.lifeStage],
                    value: parts.lifeStage,
                    color: palette.peach,
                  },
                ]),
          ]}
        />
      </ResultCard>
      <SegmentedControl
        label="Units"
        options={buildOptions(UNIT_SYSTEM_LABELS)}
        value={unitSystem}
        onChange={(value) => updateInputs({ unitSystem: value })}
      />
      <ListGroup>
        <NumberStepper
          key={unitSystem}
          label="Weight"
          {...range}
          value={roundToDecimals(weightKg / kgPerUnit, 1)}
          onChange={(weight) => updateInputs({ weightKg: weight * kgPerUnit })}
        />
        <NumberStepper
          label="Exercise"
          unit="min"
          min={0}
          max={360}
          step={15}
          value={day.exerciseMinutes}
          onChange={(exerciseMinutes) => setDay({ ...day, exerciseMinutes })}
        />
        <SwitchRow
          title="Hot weather"
          isChecked={day.isHot}
          onChange={(isHot) => setDay({ ...day, isHot })}
        />
        <View className="gap-2 py-3">
          <Text variant="rowTitle">Pregnant or nursing</Text>
          <SegmentedControl
            label="Pregnant or nursing"
            options={buildOptions(LIFE_STAGE_LABELS)}
            value={day.lifeStage}
            onChange={(lifeStage) => setDay({ ...day, lifeStage })}
          />
        </View>
      </ListGroup>
      <Notice message={describeExerciseChange(inputs, unitSystem)} />
    </CalculatorScreen>
  );
}
