import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/features/account';
import { useAppDispatch } from '@/store';

import { buildEntitlementQuery } from '../hooks/useEntitlement';

/** Checks the entitlement at launch, at sign-in, on resume and when the network returns. */
export function EntitlementEffects(): null {
  const dispatch = useAppDispatch();
  const { accountId, status } = useSession();
  useQuery({
    ...buildEntitlementQuery(dispatch, accountId),
    enabled: status !== 'expired',
    refetchOnReconnect: true,
  });
  return null;
}
