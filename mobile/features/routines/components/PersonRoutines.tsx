import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, EmptyState, ListGroup, ListRow } from '@/components/ui';
import { formatPossessive, type Person, usePerson } from '@/features/people';
import { formatCount, formatList } from '@/lib/text';

import { useRoutines } from '../hooks/useRoutines';
import { useWarnings } from '../hooks/useWarnings';
import { filterByTime, TIMES_OF_DAY } from '../rules/steps';
import type { Routine } from '../schema';
import { GenerateCard } from './GenerateCard';

/** Formats "5 steps · AM and PM". */
function describeSteps(steps: Routine['steps']): string {
  const times = TIMES_OF_DAY.filter((time) => filterByTime(steps, time).length > 0);
  return `${formatCount(steps.length, 'step')} · ${formatList(times.map((time) => time.toUpperCase()))}`;
}

function RoutineRow({ routine, person }: { routine: Routine; person: Person }): ReactElement {
  const navigation = useNavigation();
  const warningCount = useWarnings(routine, person).length;
  const { id, name, steps, generated, isPaused } = routine;

  return (
    <ListRow
      title={name}
      subtitle={describeSteps(steps)}
      icon={generated ? 'sparkles-outline' : 'list-outline'}
      tone={isPaused ? 'neutral' : 'info'}
      onPress={() => navigation.navigate('Routine', { routineId: id })}
    >
      {(isPaused || warningCount > 0) && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {isPaused && <Badge label="Paused" tone="neutral" />}
          {warningCount > 0 && (
            <Badge label={formatCount(warningCount, 'warning')} tone="warning" />
          )}
        </View>
      )}
    </ListRow>
  );
}

/** A person's routines and both ways to make one. */
export function PersonRoutines({ personId }: { personId: string }): ReactElement | null {
  const navigation = useNavigation();
  const person = usePerson(personId);
  const routines = useRoutines(personId);
  if (!person) return null;

  const openBuilder = (): void => navigation.navigate('RoutineBuilder', { personId });
  return (
    <View className="gap-4">
      {routines.length === 0 ? (
        <EmptyState
          isCompact
          illustration="routine"
          title="Build a routine."
          message={`Morning and evening steps, checked against ${formatPossessive(person)} skin profile.`}
          action={{ label: 'Start building', onPress: openBuilder }}
        />
      ) : (
        <ListGroup>
          {routines.map((routine) => (
            <RoutineRow key={routine.id} routine={routine} person={person} />
          ))}
          <ListRow
            title="Build another routine"
            titleColor="primaryText"
            icon="add"
            hasChevron={false}
            onPress={openBuilder}
          />
        </ListGroup>
      )}
      <GenerateCard personId={personId} />
    </View>
  );
}
