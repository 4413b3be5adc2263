import { useMemo } from 'react';

import { ME_ID, useProfile } from '@/features/profile';
import { useRecord, useRecords } from '@/store';

import { convertClientToPerson, convertProfileToPerson, type Person } from './person';
import { type Client, clientCollection } from './schema';
import { searchClients } from './searchClients';

/** Returns undefined for a client who was deleted. */
export function usePerson(personId: string | undefined): Person | undefined {
  const profile = useProfile();
  const client = useRecord(clientCollection, personId);
  return useMemo(
    () =>
      personId === ME_ID
        ? convertProfileToPerson(profile)
        : client && convertClientToPerson(client),
    [client, personId, profile],
  );
}

/** Returns the clients whose name matches `query`, in alphabetical order. */
export function useClients(query = ''): readonly Client[] {
  const clients = useRecords(clientCollection);
  return useMemo(() => searchClients(clients, query), [clients, query]);
}
