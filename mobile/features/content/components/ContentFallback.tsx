import { MissingRecordScreen } from '@/features/people';
import type { ReactElement } from 'react';

import { ErrorState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { isOfflineError } from '@/lib/api';

import { useCatalogQuery, useContentQuery } from '../queries';

/** The loading, offline or error state of content that is not available yet. */
export function ContentFallback({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const catalogQuery = useCatalogQuery();
  const contentQuery = useContentQuery();
  const { error, isPaused, refetch } = catalogQuery.data ? contentQuery : catalogQuery;
  if (!error && !isPaused) return <Skeleton label="Loading" cardCount={isCompact ? 1 : 4} />;

  const isOffline = isPaused || isOfflineError(error);
  return (
    <ErrorState
      isOffline={isOffline}
      isCompact={isCompact}
      message={
        isOffline
          ? 'Connect once to download Lamella’s library. After that it works offline.'
          : 'Lamella’s library didn’t download. Try again in a moment.'
      }
      onRetry={() => void refetch()}
    />
  );
}

interface MissingContentScreenProps {
  title?: string;
  /** True when the content has loaded and the requested item is not in it. */
  isUnpublished?: boolean;
}

/** Stands in for a screen whose content is still loading or has been unpublished. */
export function MissingContentScreen({
  title,
  isUnpublished = false,
}: MissingContentScreenProps): ReactElement {
  if (isUnpublished) {
    return (
      <MissingRecordScreen
        title="No longer available"
        message="This was taken out of the library. Your progress and certificates are still yours."
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ContentFallback />
    </Screen>
  );
}
