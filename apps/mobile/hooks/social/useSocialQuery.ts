import type { ListPage } from '@fettle/domain/social';
import { type InfiniteData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { SOCIAL_KEY_PREFIX } from '../../api/social-cache.ts';
import type { SocialClient } from '../../api/social-client.ts';
import { useSocialClient } from './useSocialClient.ts';

export interface SocialQuery<Data> {
  /** The latest response, which can come from the persisted cache. */
  data: Data | undefined;
  /** The time of `data`, in epoch milliseconds. */
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** `data` is the first page, with the items of all loaded pages. */
export interface PagedQuery<Page extends ListPage<unknown>> extends SocialQuery<Page> {
  getItemId: (item: Page['items'][number]) => string;
  isFetchingNextPage: boolean;
  loadNextPage: () => void;
}

interface SocialQueryOptions<Data> {
  /** The same item from a cached list. The newer copy is returned, so it opens offline. */
  seed?: Pick<SocialQuery<Data>, 'data' | 'dataUpdatedAt'>;
  /** Removes the data from the cache when it is no longer displayed. */
  isTransient?: boolean;
}

export function useSocialQuery<Data>(
  key: string[],
  fetchData: (client: SocialClient) => Promise<Data>,
  { seed, isTransient }: SocialQueryOptions<Data> = {},
): SocialQuery<Data> {
  const client = useSocialClient();
  const query = useQuery({
    queryKey: [SOCIAL_KEY_PREFIX, ...key],
    queryFn: () => fetchData(client),
    gcTime: isTransient ? 0 : Infinity,
  });
  const isSeedNewer = seed?.data !== undefined && seed.dataUpdatedAt > query.dataUpdatedAt;
  const { data, dataUpdatedAt } = isSeedNewer ? seed : query;
  return { data, dataUpdatedAt, error: query.error, refetch: query.refetch };
}

interface PagedQueryOptions<Page extends ListPage<unknown>> {
  key: string[];
  fetchPage: (client: SocialClient, offset: number) => Promise<Page>;
  getItemId: (item: Page['items'][number]) => string;
  /** Applies to the displayed items. The cache keeps the responses unchanged. */
  transformItems?: (items: Page['items']) => Page['items'];
  /** Removes the data from the cache when it is no longer displayed. */
  isTransient?: boolean;
}

export function usePagedQuery<Page extends ListPage<unknown>>({
  key,
  fetchPage,
  getItemId,
  transformItems = (items) => items,
  isTransient,
}: PagedQueryOptions<Page>): PagedQuery<Page> {
  const client = useSocialClient();

  function mergePages({ pages }: InfiniteData<Page>): Page | undefined {
    // A row that is inserted between two requests moves an item onto the next page as well.
    const items = pages.flatMap((page) => page.items);
    const itemsById = new Map(items.map((item) => [getItemId(item), item]));
    return pages[0] && { ...pages[0], items: transformItems([...itemsById.values()]) };
  }

  const query = useInfiniteQuery({
    queryKey: [SOCIAL_KEY_PREFIX, ...key],
    queryFn: ({ pageParam }) => fetchPage(client, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages,
    gcTime: isTransient ? 0 : Infinity,
  });

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const { data, dataUpdatedAt, error, refetch, isFetchingNextPage } = query;
  return { data, dataUpdatedAt, error, refetch, getItemId, isFetchingNextPage, loadNextPage };
}
