import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  EmptyState,
  IconButton,
  ListGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  SingleChoiceChips,
  Text,
} from '@/components/ui';
import { type Concern, concernLabels } from '@/constants/skin';
import { HabitArticleCard } from '@/features/library';
import { listKeys } from '@/lib/options';

import { HabitChart } from '../components/HabitChart';
import { LogProgress, TOO_FEW_LOGS_MESSAGE } from '../components/LogProgress';
import { PatternRow } from '../components/PatternRow';
import { type Insights, useInsights } from '../hooks';
import { HABIT_RULES } from '../rules/habits';
import { listLoggedConcerns, MIN_LOG_COUNT } from '../rules/insightWindow';
import type { Factor } from '../rules/patterns';

const habitOptions = listKeys(HABIT_RULES).map((value) => ({
  value,
  label: HABIT_RULES[value].label,
}));

interface Selection {
  factor: Factor;
  concern: Concern | null;
}

function InsightDetails({ insights }: { insights: Insights }): ReactElement {
  const { logs, patterns } = insights;
  const [selection, setSelection] = useState<Selection>(
    patterns[0] ?? { factor: 'sleep', concern: null },
  );
  const concerns = listLoggedConcerns(logs);
  const concern = concerns.find((other) => other === selection.concern) ?? concerns[0];
  // Consistency has no bars of its own: it is marked under every habit.
  const habit = selection.factor === 'consistency' ? 'sleep' : selection.factor;

  function isCharted(pattern: Selection): boolean {
    return pattern.factor === selection.factor && pattern.concern === selection.concern;
  }

  return (
    <>
      <SegmentedControl
        label="Habit"
        options={habitOptions}
        value={habit}
        onChange={(factor) => setSelection({ ...selection, factor })}
      />
      <HabitChart insights={insights} habit={habit} concern={concern} />
      {concerns.length > 1 && (
        <SingleChoiceChips
          isScrollable
          label="Concern to mark"
          options={concerns.map((value) => ({ value, label: concernLabels[value] }))}
          value={concern ?? null}
          onChange={(value) => setSelection({ ...selection, concern: value })}
        />
      )}
      <SectionHeader title="Patterns in your logs" />
      <ListGroup>
        {patterns.length === 0 && <PatternRow pattern={undefined} />}
        {patterns.map((pattern) => (
          <PatternRow
            key={pattern.title}
            pattern={pattern}
            onPress={isCharted(pattern) ? undefined : () => setSelection(pattern)}
          />
        ))}
      </ListGroup>
      <HabitArticleCard habit={selection.factor} />
      <Text variant="caption" className="text-center">
        Patterns are not proof of cause.
      </Text>
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const insights = useInsights();
  const logAction = {
    label: 'Log a day',
    icon: 'add',
    onPress: () => navigate('LifestyleLog'),
  } as const;

  return (
    <Screen header={<ScreenHeader title="Insights" trailing={<IconButton {...logAction} />} />}>
      {insights.logs.length < MIN_LOG_COUNT ? (
        <EmptyState
          illustration="insights"
          title={TOO_FEW_LOGS_MESSAGE}
          message="Any 7 of the last 14 days will do, and you can fill in earlier ones."
          action={logAction}
        >
          <LogProgress logCount={insights.logs.length} />
        </EmptyState>
      ) : (
        <InsightDetails insights={insights} />
      )}
    </Screen>
  );
}
