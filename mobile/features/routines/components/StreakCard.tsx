import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Icon, SummaryCard, Text, TextButton } from '@/components/ui';
import { addCalendarDays, formatCalendarDate } from '@/lib/dates';

import { useDailyProgress, useRoutineHistory } from '../hooks/useRoutines';
import { calculateStreak, type DayProgress, isComplete } from '../rules/progress';
import { ChecklistSheet } from './Checklist';

const VISIBLE_DAY_COUNT = 7;

function DayMark({ day, isToday }: { day: DayProgress; isToday: boolean }): ReactElement {
  const { date, dueCount, doneCount } = day;
  const isDone = isComplete(day);
  const dayName = isToday ? 'Today' : formatCalendarDate(date, 'EEEE');
  const status = dueCount === 0 ? 'nothing due' : `${doneCount} of ${dueCount} done`;
  const unfinishedClassName = isToday
    ? 'border-2 border-dashed border-text-muted'
    : 'bg-primary-tint';

  return (
    <View
      accessible
      role="img"
      aria-label={`${dayName}, ${status}`}
      className="max-w-9 flex-1 items-center gap-1"
    >
      <View
        className={`aspect-square w-full items-center justify-center rounded-full ${isDone ? 'bg-primary' : unfinishedClassName}`}
      >
        {isDone && <Icon name="checkmark" size={18} color="onPrimary" />}
        {dueCount === 0 && <Icon name="remove" size={14} color="textMuted" />}
        {!isDone && !isToday && dueCount > 0 && (
          <Text variant="badge" numberOfLines={1} adjustsFontSizeToFit>
            {doneCount}/{dueCount}
          </Text>
        )}
      </View>
      <Text variant="caption">{formatCalendarDate(date, 'EEEEE')}</Text>
    </View>
  );
}

/** Renders nothing until the user has a routine. */
export function StreakCard(): ReactElement | null {
  const history = useRoutineHistory();
  const { routines, today } = history;
  const streak = useMemo(() => calculateStreak(history), [history]);
  const days = useDailyProgress(addCalendarDays(today, 1 - VISIBLE_DAY_COUNT), today);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const yesterday = days.at(-2);
  if (routines.length === 0 || !yesterday) return null;

  return (
    <>
      <SummaryCard className="gap-3">
        <View className="flex-row items-center gap-2">
          <Icon name={streak > 0 ? 'flame' : 'flame-outline'} size={26} color="primary" />
          <Text variant="subheading" role="heading" className="flex-1">
            {streak > 0 ? `${streak}-day streak` : 'Start your streak'}
          </Text>
        </View>
        <View className="flex-row justify-between gap-1">
          {days.map((day) => (
            <DayMark key={day.date} day={day} isToday={day.date === today} />
          ))}
        </View>
        {yesterday.doneCount < yesterday.dueCount && (
          <View className="-my-3 items-start">
            <TextButton
              label="Check off yesterday’s steps"
              color="primary"
              onPress={() => setIsSheetVisible(true)}
            />
          </View>
        )}
      </SummaryCard>
      <ChecklistSheet
        date={yesterday.date}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
