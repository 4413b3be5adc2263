import { useState } from 'react';

import { GUEST_OWNER_ID, selectOwnerId, useAppSelector } from '@/store';

/** Counts changes of owner, except a guest signing in, whose open screens stay valid. */
export function useAccountExitCount(): number {
  const ownerId = useAppSelector(selectOwnerId);
  const [previous, setPrevious] = useState({ ownerId, exitCount: 0 });
  if (ownerId === previous.ownerId) return previous.exitCount;

  const exitCount = previous.exitCount + (previous.ownerId === GUEST_OWNER_ID ? 0 : 1);
  setPrevious({ ownerId, exitCount });
  return exitCount;
}
