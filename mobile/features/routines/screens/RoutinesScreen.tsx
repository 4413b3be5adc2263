import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader, SectionHeader } from '@/components/ui';
import { MissingPersonScreen, PersonPicker, usePerson } from '@/features/people';

import { PersonRoutines } from '../components/PersonRoutines';
import { StreakCard } from '../components/StreakCard';
import { TodaySteps } from '../components/TodayRoutine';
import { useRoutines } from '../hooks/useRoutines';

export function RoutinesScreen({ route }: StaticScreenProps<{ personId: string }>): ReactElement {
  const navigation = useNavigation();
  const { personId } = route.params;
  const person = usePerson(personId);
  const routines = useRoutines(personId);
  if (!person) return <MissingPersonScreen />;

  return (
    <Screen header={<ScreenHeader title="Routines" />}>
      <PersonPicker
        label="Whose routines?"
        personId={personId}
        onChange={(id) => navigation.dispatch(CommonActions.setParams({ personId: id }))}
      />
      {person.isMe && routines.length > 0 && (
        <>
          <StreakCard />
          <TodaySteps />
          <SectionHeader title="My routines" />
        </>
      )}
      <PersonRoutines personId={personId} />
    </Screen>
  );
}
