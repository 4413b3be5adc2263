import type { Feature } from '@/lib/feature';

import { useCatalog, useCatalogQuery } from './queries';

const FIRST_DOWNLOAD_RETRY_MS = 15_000;

/** Revalidates the content at launch, and retries until the first download succeeds. */
function ContentRefresher(): null {
  const hasCatalog = useCatalog() !== undefined;
  useCatalogQuery({
    refetchOnMount: true,
    refetchInterval: !hasCatalog && FIRST_DOWNLOAD_RETRY_MS,
  });
  return null;
}

export const contentFeature = { Effects: ContentRefresher } satisfies Feature;
