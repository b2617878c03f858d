// Every read that a screen makes. Each names its tables, and runs again only after a write to one of them.
import {
  notifyManager,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useGarden } from '@/contexts/garden';
import { firstOfMonth } from '@/lib/dates';
import {
  countFeedingsByDay,
  listFeedingsOn,
  listOtherFeedings,
  NEWEST,
  readGroupHistory,
  type HistoryCursor,
  type HistoryPage,
  type OtherFeedings,
} from '@/lib/db/history';
import { TABLE_NAMES, type TableName } from '@/lib/db/tables';
import type { FeedingDraft } from '@/lib/feeding-draft';
import type { Garden } from '@/lib/garden';
import type { GardenState } from '@/lib/garden-state';
import type { Feeding, FeedingWithGroups, LocalDate } from '@/lib/model';

type ReadsFrom = { tables: TableName[] };

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: ReadsFrom;
  }
}

interface Query<Value> {
  queryKey: QueryKey;
  queryFn: () => Promise<Value>;
  meta: ReadsFrom;
}

const HISTORY: ReadsFrom = { tables: ['feedingEvents', 'eventGroups', 'groups', 'fertilizers'] };

let refreshing = Promise.resolve();

// Screens hear of a write's queries all at once, and so draw once. The default waits for a timer after each.
notifyManager.setScheduler((notify) => void refreshing.then(notify));

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always`, or it would pause whenever it believes that it is offline. Only a write makes data stale.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        structuralSharing: false,
        throwOnError: true,
      },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

export function refreshQueries(client: QueryClient, changed: ReadonlySet<TableName>): Promise<void> {
  const predicate = ({ meta }: { meta?: ReadsFrom }): boolean =>
    meta?.tables.some((table) => changed.has(table)) ?? false;
  // What no screen shows is dropped, so that none opens on old rows.
  client.removeQueries({ predicate, type: 'inactive' });
  return (refreshing = client.invalidateQueries({ predicate }));
}

export function stateQuery(garden: Garden): Query<GardenState> {
  return { queryKey: ['state'], queryFn: garden.state, meta: { tables: TABLE_NAMES } };
}

export function monthQuery(garden: Garden, month: LocalDate): Query<Record<LocalDate, number>> {
  return {
    queryKey: ['month', month],
    queryFn: () => garden.read((reader) => countFeedingsByDay(reader, month)),
    meta: { tables: ['feedingEvents'] },
  };
}

/** Also reads the months on either side, so that an arrow draws its month once, with its marks. */
export function useFeedingCounts(month: LocalDate): Record<LocalDate, number> | undefined {
  const garden = useGarden();
  const client = useQueryClient();
  const { data } = useQuery(monthQuery(garden, month));
  useEffect(() => {
    if (data)
      for (const away of [-1, 1]) void client.prefetchQuery(monthQuery(garden, firstOfMonth(month, away)));
  }, [client, garden, month, data]);
  return data;
}

export function dayQuery(garden: Garden, date: LocalDate): Query<FeedingWithGroups[]> {
  return {
    queryKey: ['day', date],
    queryFn: () => garden.read((reader) => listFeedingsOn(reader, date)),
    meta: HISTORY,
  };
}

export function useFeedingsOn(date: LocalDate): FeedingWithGroups[] | undefined {
  return useQuery(dayQuery(useGarden(), date)).data;
}

export function useOtherFeedings({ id, fertilizerId, date }: FeedingDraft): OtherFeedings[] | undefined {
  const garden = useGarden();
  return useQuery({
    queryKey: ['otherFeedings', id, fertilizerId, date],
    queryFn: () => garden.read((reader) => listOtherFeedings(reader, { id, fertilizerId, date })),
    meta: HISTORY,
  }).data;
}

interface HistoryQuery extends Omit<Query<HistoryPage>, 'queryFn'> {
  queryFn: (context: { pageParam: HistoryCursor }) => Promise<HistoryPage>;
  initialPageParam: HistoryCursor;
  getNextPageParam: (page: HistoryPage) => HistoryCursor | null;
}

export function groupHistoryQuery(garden: Garden, id: string): HistoryQuery {
  return {
    queryKey: ['groupHistory', id],
    queryFn: ({ pageParam }) => garden.read((reader) => readGroupHistory(reader, id, pageParam)),
    initialPageParam: NEWEST,
    getNextPageParam: (page) => page.next,
    meta: HISTORY,
  };
}

export function useGroupHistory(id: string): { feedings: Feeding[]; loadMore: () => void } {
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery(groupHistoryQuery(useGarden(), id));
  return {
    feedings: data?.pages.flatMap((page) => page.feedings) ?? [],
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Null for a photo that cannot be found, whose place the type icon then keeps. */
export function usePhotoAddress(name: string): string | null | undefined {
  const { photos, logError } = useGarden();
  const queryFn = (): Promise<string | null> =>
    photos.locate(name).catch((error: unknown) => {
      logError(error);
      return null;
    });
  return useQuery({ queryKey: ['photo', name], queryFn }).data;
}
