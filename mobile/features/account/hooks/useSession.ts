import { useAppSelector } from '@/store';

import { selectSession, type Session } from '../session';

export function useSession(): Session {
  return useAppSelector(selectSession);
}
