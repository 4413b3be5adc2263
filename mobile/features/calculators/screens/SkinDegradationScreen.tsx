import { type ReactElement, useState } from 'react';

import { ListGroup, Notice, NumberStepper, SwitchRow } from '@/components/ui';
import { palette } from '@/constants/theme';
import {
  calculateAverage,
  DEFAULT_LOG_VALUES,
  type LifestyleLog,
  SLEEP_RANGE,
  StressRow,
  SUN_RANGE,
  useRecentLogs,
} from '@/features/lifestyle';
import { roundToDecimals } from '@/lib/numbers';
import { formatCount } from '@/lib/text';

import { CalculatorScreen } from '../components/CalculatorScreen';
import { ContributionBar } from '../components/ContributionBar';
import { ResultCard } from '../components/ResultCard';
import {
  calculateDegradation,
  type DegradationInputs,
  describeBestChange,
} from '../rules/degradation';
import { AGE_RANGE, useCalculatorInputs } from '../useCalculatorInputs';

const FORMULA_LINES = [
  'Sun: 40 × minutes ÷ 60, up to 40',
  'Age: 20 × (age − 20) ÷ 60, from 0 to 20',
  'Stress: 15 × level ÷ 5',
  'Sleep: 15 × hours short of 8 ÷ 8',
  'Smoking: 10',
];
const BASIS =
  'The five parts add up to a score from 0 to 100: low under 34, moderate under 67, otherwise high. The weights are a teaching model that puts sun first. They are not fitted to clinical data and do not measure your skin.';

function getInitialHabits(
  logs: readonly LifestyleLog[],
): Pick<DegradationInputs, 'sunMin' | 'sleepH' | 'stress'> {
  if (logs.length === 0) return DEFAULT_LOG_VALUES;
  return {
    sunMin: calculateAverage(logs, 'sun'),
    sleepH: calculateAverage(logs, 'sleep'),
    stress: calculateAverage(logs, 'stress'),
  };
}

export function SkinDegradationScreen(): ReactElement {
  const logs = useRecentLogs();
  const [habits, setHabits] = useState(() => getInitialHabits(logs));
  const [{ age, isSmoker }, updateInputs] = useCalculatorInputs();
  const inputs = { ...habits, age, isSmoker };
  const { score, band, points } = calculateDegradation(inputs);

  return (
    <CalculatorScreen title="Skin Degradation" formulaLines={FORMULA_LINES} basis={BASIS}>
      <ResultCard title="Your score" value={String(score)} badge={band}>
        <ContributionBar
          maximum={100}
          formatValue={(value) => String(roundToDecimals(value, 1))}
          parts={[
            { label: 'Sun', value: points.sun, color: palette.gold },
            { label: 'Stress', value: points.stress, color: palette.peach },
            { label: 'Age', value: points.age, color: palette.sage },
            { label: 'Sleep', value: points.sleep, color: palette.sky },
            { label: 'Smoking', value: points.smoking, color: palette.clay },
          ]}
        />
      </ResultCard>
      <ListGroup
        title={
          logs.length > 0 ? `Filled in from ${formatCount(logs.length, 'recent log')}` : undefined
        }
      >
        <NumberStepper
          label="Daily sun"
          {...SUN_RANGE}
          value={habits.sunMin}
          onChange={(sunMin) => setHabits({ ...habits, sunMin })}
        />
        <NumberStepper
          label="Sleep"
          {...SLEEP_RANGE}
          value={habits.sleepH}
          onChange={(sleepH) => setHabits({ ...habits, sleepH })}
        />
        <NumberStepper
          label="Age"
          {...AGE_RANGE}
          value={age}
          onChange={(value) => updateInputs({ age: value })}
        />
        <StressRow value={habits.stress} onChange={(stress) => setHabits({ ...habits, stress })} />
        <SwitchRow
          title="I smoke"
          isChecked={isSmoker}
          onChange={(isChecked) => updateInputs({ isSmoker: isChecked })}
        />
      </ListGroup>
      <Notice message={describeBestChange(inputs)} />
    </CalculatorScreen>
  );
}
