import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Text, useTheme } from '@/components/ui';
import { type Concern, concernLabels } from '@/constants/skin';
import { palette } from '@/constants/theme';
import { addCalendarDays, formatCalendarDate } from '@/lib/dates';

import type { Insights } from '../hooks';
import {
  calculateAverage,
  formatHabitValue,
  type Habit,
  HABIT_RULES,
  isAdverseDay,
} from '../rules/habits';
import { countConcernDays, getWindowStart, WINDOW_DAY_COUNT } from '../rules/insightWindow';
import { isRoutineDone } from '../rules/patterns';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;

interface HabitChartProps {
  insights: Insights;
  habit: Habit;
  concern: Concern | undefined;
}

function ConcernMark(): ReactElement {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette.clay }} />;
}

function RoutineMark(): ReactElement {
  return <View className="h-2 w-2 rotate-45 rounded-[1px] bg-info" />;
}

function Plot({ insights, habit, concern }: HabitChartProps): ReactElement {
  const { colors } = useTheme();
  const { today, logs, routineDays } = insights;
  const { field, threshold, label } = HABIT_RULES[habit];
  const pixelsPerUnit = PLOT_HEIGHT / Math.max(threshold, ...logs.map((log) => log[field]));
  const days = Array.from({ length: WINDOW_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(getWindowStart(today), index);
    return { date, log: logs.find((log) => log.date === date) };
  });
  const descriptions = days.flatMap(({ date, log }) =>
    log ? `${formatCalendarDate(date, 'MMM d')}: ${formatHabitValue(log[field], habit)}` : [],
  );

  return (
    <View accessible role="img" aria-label={`${label} by day. ${descriptions.join('. ')}`}>
      <View
        className="absolute inset-x-0 h-px bg-text-subtle opacity-50"
        style={{ top: PLOT_HEIGHT - threshold * pixelsPerUnit }}
      />
      <View className="flex-row gap-1.5">
        {days.map(({ date, log }) => (
          <View key={date} className="flex-1 items-center gap-1.5">
            <View className="justify-end self-stretch" style={{ height: PLOT_HEIGHT }}>
              <View
                className="rounded-md"
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, (log?.[field] ?? 0) * pixelsPerUnit),
                  backgroundColor: log ? colors.primary : colors.border,
                  opacity: log && isAdverseDay(log, habit) ? 0.4 : 1,
                }}
              />
            </View>
            {concern && (
              <View className="h-2">{log?.concerns.includes(concern) && <ConcernMark />}</View>
            )}
            {routineDays.some((day) => day.date === date && isRoutineDone(day)) && <RoutineMark />}
          </View>
        ))}
      </View>
    </View>
  );
}

function LegendRow({ mark, text }: { mark: ReactElement; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {mark}
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function HabitChart(props: HabitChartProps): ReactElement {
  const { habit, concern } = props;
  const { today, logs, routineDays } = props.insights;
  const { threshold, adverseSide } = HABIT_RULES[habit];
  const adverseDayCount = logs.filter((log) => isAdverseDay(log, habit)).length;

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="overline">{WINDOW_DAY_COUNT}-day average</Text>
          <Text variant="title">{formatHabitValue(calculateAverage(logs, habit), habit)}</Text>
        </View>
        <View>
          <Badge label={`${logs.length} days logged`} />
        </View>
      </View>
      <Plot {...props} />
      <View className="flex-row justify-between">
        <Text variant="caption">{formatCalendarDate(getWindowStart(today), 'MMM d')}</Text>
        <Text variant="caption">Today</Text>
      </View>
      <View className="border-t border-border pt-2">
        <LegendRow
          mark={<View className="h-3 w-2 rounded-sm bg-primary opacity-40" />}
          text={`${adverseSide === 'below' ? 'Under' : 'Over'} ${formatHabitValue(threshold, habit)}: ${adverseDayCount} of ${logs.length} days`}
        />
        {concern && (
          <LegendRow
            mark={<ConcernMark />}
            text={`${concernLabels[concern]}: ${countConcernDays(logs, concern)} of ${logs.length} days`}
          />
        )}
        {routineDays.length > 0 && (
          <LegendRow
            mark={<RoutineMark />}
            text={`Routine done: ${routineDays.filter(isRoutineDone).length} of ${routineDays.length} days`}
          />
        )}
      </View>
    </Card>
  );
}
