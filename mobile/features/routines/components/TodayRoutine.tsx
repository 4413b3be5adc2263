import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  type Action,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  SectionHeader,
  TextButton,
} from '@/components/ui';
import { ME_ID } from '@/features/profile';
import { useCurrentHour, useToday } from '@/hooks/clock';

import { type ChecklistItem, useChecklist } from '../hooks/useChecklist';
import { useRoutines } from '../hooks/useRoutines';
import { filterByTime, timeDetails } from '../rules/steps';
import type { TimeOfDay } from '../schema';
import { Checklist } from './Checklist';
import { ContraindicationNotice } from './ContraindicationNotice';

const EVENING_START_HOUR = 17;
const oppositeTimes = { am: 'pm', pm: 'am' } as const;

function formatProgress(items: readonly ChecklistItem[]): string {
  return `${items.filter((item) => item.isDone).length} of ${items.length}`;
}

interface DueStepsProps {
  items: readonly ChecklistItem[];
  initialTime: TimeOfDay;
  action?: Action;
}

function DueSteps({ items, initialTime, action }: DueStepsProps): ReactElement {
  const routines = useRoutines(ME_ID);
  const [selectedTime, setSelectedTime] = useState(initialTime);
  const time =
    filterByTime(items, selectedTime).length > 0 ? selectedTime : oppositeTimes[selectedTime];
  const otherTime = oppositeTimes[time];
  const visibleItems = filterByTime(items, time);
  const otherItems = filterByTime(items, otherTime);

  return (
    <>
      <SectionHeader
        title={`This ${timeDetails[time].noun}`}
        detail={`${formatProgress(visibleItems)} done`}
      />
      {routines.map((routine) => (
        <ContraindicationNotice key={routine.id} routine={routine} />
      ))}
      <Checklist items={visibleItems} />
      <View className="-my-3 min-h-2 flex-row flex-wrap justify-between">
        {otherItems.length > 0 && (
          <TextButton
            label={`${timeDetails[otherTime].label}: ${formatProgress(otherItems)}`}
            icon={timeDetails[otherTime].icon}
            onPress={() => setSelectedTime(otherTime)}
          />
        )}
        {action && <TextButton {...action} />}
      </View>
    </>
  );
}

/** The user's steps for the current time of day. Sized for a parent with `gap-4`. */
export function TodaySteps({ action }: { action?: Action }): ReactElement {
  const today = useToday();
  const time = useCurrentHour() < EVENING_START_HOUR ? 'am' : 'pm';
  const items = useChecklist(today);
  if (items.length > 0)
    return <DueSteps key={today + time} items={items} initialTime={time} action={action} />;

  return (
    <>
      <SectionHeader title="Today" action={action} />
      <ListGroup>
        <ListRow
          icon="leaf-outline"
          title="Nothing due today"
          subtitle="A day off doesn’t break your streak."
        />
      </ListGroup>
    </>
  );
}

/** `TodaySteps` for Home, with an empty state and a link to the editor. */
export function TodayRoutine(): ReactElement {
  const navigation = useNavigation();
  const [routine, ...otherRoutines] = useRoutines(ME_ID);

  if (!routine) {
    return (
      <Card>
        <EmptyState
          isCompact
          illustration="routine"
          title="Build a routine."
          message="Answer a few questions, then check off your steps here each morning and night."
          action={{
            label: 'Build my routine',
            onPress: () => navigation.navigate('RoutineBuilder', { personId: ME_ID }),
          }}
        />
      </Card>
    );
  }
  const action =
    otherRoutines.length > 0
      ? {
          label: 'See routines',
          onPress: () => navigation.navigate('Routines', { personId: ME_ID }),
        }
      : {
          label: 'Edit routine',
          onPress: () => navigation.navigate('Routine', { routineId: routine.id }),
        };
  return <TodaySteps action={action} />;
}
