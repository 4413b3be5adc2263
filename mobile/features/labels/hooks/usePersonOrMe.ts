import { type Person, usePerson } from '@/features/people';
import { ME_ID, useProfile } from '@/features/profile';

/** Falls back to "Me" for a deleted client, and on the Personal path, which shows no clients. */
export function usePersonOrMe(personId: string | undefined): Person | undefined {
  const { path } = useProfile();
  const person = usePerson(path === 'personal' ? ME_ID : personId);
  const me = usePerson(ME_ID);
  return person ?? me;
}
