import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';

import { type Services, useServices } from '@/services';

import { buildCatalog } from './catalog';
import type { Catalog, Content } from './types';

export const CONTENT_PATH = 'content/content.json';

const CATALOG_KEY = ['content', 'catalog'];
const FULL_CONTENT_KEY = ['content', 'full'];
const NOT_MODIFIED = 304;

/** Builds the catalog first, so that a captive portal's page throws before it is stored. */
async function storeContent(
  { fileStorage }: Services,
  { data, headers }: AxiosResponse<Content>,
): Promise<Catalog> {
  const catalog = buildCatalog(data, typeof headers.etag === 'string' ? headers.etag : null);
  await fileStorage.writeFile(CONTENT_PATH, JSON.stringify(data));
  return catalog;
}

async function fetchCatalog(services: Services, queryClient: QueryClient): Promise<Catalog> {
  const cachedCatalog = queryClient.getQueryData<Catalog>(CATALOG_KEY);
  const response = await services.api.get<Content>('/content', {
    headers: { 'If-None-Match': cachedCatalog?.entityTag },
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  if (cachedCatalog && response.status === NOT_MODIFIED) return cachedCatalog;

  const catalog = await storeContent(services, response);
  // A first read that is still in flight would otherwise resolve to the previous file.
  await queryClient.cancelQueries({ queryKey: FULL_CONTENT_KEY });
  await queryClient.invalidateQueries({ queryKey: FULL_CONTENT_KEY });
  return catalog;
}

async function loadContent(services: Services): Promise<Content> {
  const storedJson = await services.fileStorage.readText(CONTENT_PATH);
  if (storedJson !== null) return JSON.parse(storedJson) as Content;
  const response = await services.api.get<Content>('/content');
  await storeContent(services, response);
  return response.data;
}

export function useCatalogQuery(refetchOptions?: {
  refetchOnMount: boolean;
  refetchInterval: number | false;
}): UseQueryResult<Catalog> {
  const services = useServices();
  return useQuery({
    queryKey: CATALOG_KEY,
    queryFn: ({ client }) => fetchCatalog(services, client),
    meta: { isPersisted: true },
    gcTime: Infinity,
    refetchOnMount: false,
    ...refetchOptions,
  });
}

/** Reads the stored content once a screen needs it, which keeps lesson bodies out of the launch. */
export function useContentQuery(): UseQueryResult<Content> {
  const services = useServices();
  const hasCatalog = useCatalogQuery().data !== undefined;
  return useQuery({
    queryKey: FULL_CONTENT_KEY,
    queryFn: () => loadContent(services),
    enabled: hasCatalog,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Undefined until content has been downloaded once. Render `ContentFallback` meanwhile. */
export function useCatalog(): Catalog | undefined {
  return useCatalogQuery().data;
}

/** Undefined while the stored content loads. Render `ContentFallback` meanwhile. */
export function useContent(): Content | undefined {
  return useContentQuery().data;
}

export function useStateRequirements(): {
  stateRequirements: Catalog['stateRequirements'] | undefined;
} {
  return { stateRequirements: useCatalog()?.stateRequirements };
}
