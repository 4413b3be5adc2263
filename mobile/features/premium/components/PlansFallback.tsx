import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Skeleton } from '@/components/ui';
import type { Plan } from '@/services';

/** Explains why the paywall has no plan to offer. */
export function PlansFallback({ query }: { query: UseQueryResult<Plan[]> }): ReactElement {
  if (query.isSuccess) {
    return (
      <EmptyState
        isCompact
        illustration="error"
        title="Subscriptions are unavailable"
        message="Premium can’t be bought right now."
      />
    );
  }
  if (query.isPaused) {
    return <ErrorState isCompact isOffline message="Plans and prices appear once you’re online." />;
  }
  if (query.isError) {
    return (
      <ErrorState
        isCompact
        title="Plans didn’t load"
        message="The store didn’t answer."
        onRetry={query.refetch}
      />
    );
  }
  return <Skeleton label="Loading plans" cardCount={2} />;
}
