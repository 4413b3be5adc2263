import type { ReactElement } from 'react';

import { usePerson } from '@/features/people';
import { ME_ID, useProfile } from '@/features/profile';

import { ClientList } from '../components/ClientList';
import { PersonJournal } from '../components/PersonJournal';

export function JournalScreen(): ReactElement {
  const { path } = useProfile();
  const me = usePerson(ME_ID);
  return path === 'personal' && me ? <PersonJournal person={me} isTab /> : <ClientList />;
}
