import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Plan, useServices } from '@/services';

import { sortByMonthlyPrice } from '../plans';

/** The store's plans, best value first. The query is paused while the phone is offline. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    select: sortByMonthlyPrice,
    gcTime: Infinity,
  });
}
