import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissingPersonScreen, usePerson } from '@/features/people';

import { PersonJournal } from '../components/PersonJournal';

export function ClientScreen({ route }: StaticScreenProps<{ personId: string }>): ReactElement {
  const person = usePerson(route.params.personId);
  return person ? <PersonJournal key={person.id} person={person} /> : <MissingPersonScreen />;
}
