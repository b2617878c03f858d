// Every read of the history that a screen makes. Each names its tables, and runs again only after a write to one of them.
import { QueryClient, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';

import { useGarden } from '@/contexts/garden';
import {
  countFeedingsByDay,
  listFeedingsOn,
  listOtherFeedings,
  NEWEST,
  readGroupHistory,
  type OtherFeedings,
} from '@/lib/db/history';
import type { TableName } from '@/lib/db/tables';
import type { FeedingDraft } from '@/lib/forms/feeding-draft';
import type { Garden } from '@/lib/garden';
import type { Feeding, FeedingWithGroups } from '@/lib/rules/model';
import type { LocalDate } from '@/lib/time/dates';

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
  return client.invalidateQueries({ predicate });
}

export function monthQuery(garden: Garden, month: LocalDate): Query<Record<LocalDate, number>> {
  return {
    queryKey: ['month', month],
    queryFn: () => garden.read((reader) => countFeedingsByDay(reader, month)),
    meta: { tables: ['feedingEvents'] },
  };
}

export function useFeedingCounts(month: LocalDate): Record<LocalDate, number> | undefined {
  return useQuery(monthQuery(useGarden(), month)).data;
}

export function useFeedingsOn(date: LocalDate): FeedingWithGroups[] | undefined {
  const garden = useGarden();
  return useQuery({
    queryKey: ['day', date],
    queryFn: () => garden.read((reader) => listFeedingsOn(reader, date)),
    meta: HISTORY,
  }).data;
}

export function useOtherFeedings({ id, fertilizerId, date }: FeedingDraft): OtherFeedings[] | undefined {
  const garden = useGarden();
  return useQuery({
    queryKey: ['otherFeedings', id, fertilizerId, date],
    queryFn: () => garden.read((reader) => listOtherFeedings(reader, { id, fertilizerId, date })),
    meta: HISTORY,
  }).data;
}

export function useGroupHistory(id: string): { feedings: Feeding[]; loadMore: () => void } {
  const garden = useGarden();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['groupHistory', id],
    queryFn: ({ pageParam }) => garden.read((reader) => readGroupHistory(reader, id, pageParam)),
    initialPageParam: NEWEST,
    getNextPageParam: (page) => page.next,
    meta: HISTORY,
  });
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
