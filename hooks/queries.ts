// Every read that a screen makes. Each gives undefined until its first answer, and runs again after any write.
import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';

import { useGarden } from '@/contexts/garden';
import type { Sql } from '@/lib/db/database';
import { listFertilizers } from '@/lib/db/fertilizers';
import { findGroup, listGroups, listGroupSummaries, type GroupSummary } from '@/lib/db/groups';
import { countFeedingsByDay, listFeedingsOn, NEWEST, readGroupHistory } from '@/lib/db/history';
import {
  listGroupSchedules,
  listOtherFeedings,
  type GroupSchedule,
  type OtherFeedings,
} from '@/lib/db/schedules';
import { readSettings } from '@/lib/db/settings';
import { readDueOverview, type DueOverview } from '@/lib/due';
import type { Feeding, FeedingWithGroups, Fertilizer, Group, LocalDate, Settings } from '@/lib/model';

function useRead<Value>(queryKey: QueryKey, read: (sql: Sql) => Promise<Value>): Value | undefined {
  const garden = useGarden();
  return useQuery({ queryKey, queryFn: () => garden.read(read) }).data;
}

export function useStoredSettings(): Settings | undefined {
  return useRead(['settings'], readSettings);
}

export function useDueOverview(today: LocalDate): DueOverview | undefined {
  const garden = useGarden();
  const queryFn = (): Promise<DueOverview> => garden.read((sql) => readDueOverview(sql, today));
  // Yesterday's answer fills the gap at midnight, so that the Calendar keeps its place.
  return useQuery({ queryKey: ['due', today], queryFn, placeholderData: keepPreviousData }).data;
}

export function useFeedingCounts(month: LocalDate): Record<LocalDate, number> | undefined {
  return useRead(['month', month], (sql) => countFeedingsByDay(sql, month));
}

export function useFeedingsOn(date: LocalDate): FeedingWithGroups[] | undefined {
  return useRead(['day', date], (sql) => listFeedingsOn(sql, date));
}

export function useOtherFeedings(fertilizerId: string | null, eventId: string): OtherFeedings[] | undefined {
  return useRead(['otherFeedings', fertilizerId, eventId], (sql) =>
    listOtherFeedings(sql, fertilizerId, eventId),
  );
}

export function useFertilizers(): Fertilizer[] | undefined {
  return useRead(['fertilizers'], listFertilizers);
}

export function useGroups(): Group[] | undefined {
  return useRead(['groups'], listGroups);
}

export function useGroupSummaries(): GroupSummary[] | undefined {
  return useRead(['groupSummaries'], listGroupSummaries);
}

export function useGroupDetail(id: string): { group: Group | null; schedules: GroupSchedule[] } | undefined {
  return useRead(['group', id], async (sql) => ({
    group: await findGroup(sql, id),
    schedules: await listGroupSchedules(sql, id),
  }));
}

export function useGroupHistory(id: string): { feedings: Feeding[]; loadMore: () => void } {
  const garden = useGarden();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['groupHistory', id],
    queryFn: ({ pageParam }) => garden.read((sql) => readGroupHistory(sql, id, pageParam)),
    initialPageParam: NEWEST,
    getNextPageParam: (page) => page.next,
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
