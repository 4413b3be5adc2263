import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup, ListRow, Notice, NumberStepper, SectionHeader, Text } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useToday } from '@/hooks/clock';
import { addCalendarDays } from '@/lib/dates';

import { CalculatorScreen } from '../components/CalculatorScreen';
import { ResultCard } from '../components/ResultCard';
import {
  formatCycleEnd,
  getTurnoverRange,
  TURNOVER_RANGES,
  type TurnoverRange,
} from '../rules/turnover';
import { AGE_RANGE, useCalculatorInputs } from '../useCalculatorInputs';

const FORMULA_LINES = Object.values(TURNOVER_RANGES).map(
  ({ ageLabel, minDays, maxDays }) => `${ageLabel}: ${minDays} to ${maxDays} days`,
);
const BASIS =
  'These are the ranges taught in esthetics schools for the time a new cell takes to reach the surface and shed. Measured times vary with the person, the body site and the method.';

function RangeBar({
  range,
  isSelected,
}: {
  range: TurnoverRange;
  isSelected: boolean;
}): ReactElement {
  const { ageLabel, minDays, maxDays } = range;
  const percentPerDay = 100 / TURNOVER_RANGES.mature.maxDays;
  const textVariant = isSelected ? 'strong' : 'secondary';
  return (
    <View className="gap-1">
      <View className="flex-row justify-between">
        <Text variant={textVariant}>{ageLabel}</Text>
        <Text variant={textVariant}>
          {minDays}–{maxDays} days
        </Text>
      </View>
      <View aria-hidden className="h-3 rounded-full bg-primary-tint">
        <View
          className="h-3 rounded-full"
          style={{
            marginLeft: `${minDays * percentPerDay}%`,
            width: `${(maxDays - minDays) * percentPerDay}%`,
            backgroundColor: isSelected ? palette.gold : palette.sage,
          }}
        />
      </View>
    </View>
  );
}

export function CellTurnoverScreen(): ReactElement {
  const today = useToday();
  const [{ age }, updateInputs] = useCalculatorInputs();
  const range = getTurnoverRange(age);

  return (
    <CalculatorScreen title="Cell Turnover" formulaLines={FORMULA_LINES} basis={BASIS}>
      <ResultCard title="Days in one renewal cycle" value={`${range.minDays}–${range.maxDays}`}>
        {Object.values(TURNOVER_RANGES).map((other) => (
          <RangeBar key={other.ageLabel} range={other} isSelected={other === range} />
        ))}
      </ResultCard>
      <ListGroup>
        <NumberStepper
          label="Age"
          {...AGE_RANGE}
          value={age}
          onChange={(value) => updateInputs({ age: value })}
        />
      </ListGroup>
      <SectionHeader title="When one cycle ends" />
      <ListGroup>
        <ListRow
          title={formatCycleEnd(range, today)}
          subtitle="For a routine you begin today"
          icon="calendar-outline"
        />
        <ListRow
          title={formatCycleEnd(range, addCalendarDays(today, 14))}
          subtitle="If you start over in two weeks"
          icon="swap-horizontal-outline"
          tone="warning"
        />
      </ListGroup>
      <Notice message="Give a routine one full cycle before you judge it, and stop sooner if it irritates." />
    </CalculatorScreen>
  );
}
