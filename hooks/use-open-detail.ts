import { useQueryClient } from '@tanstack/react-query';

import { useGarden } from '@/contexts/garden';
import type { LocalDate } from '@/lib/model';

import { dayQuery, groupHistoryQuery } from './queries';
import { useStack } from './routes';

/** Reads a screen's rows before opening it. That takes less time than drawing it empty and then again. */
export function useOpenDetail(): { day: (date: LocalDate) => void; group: (id: string) => void } {
  const garden = useGarden();
  const client = useQueryClient();
  const stack = useStack();
  return {
    day: (date) =>
      void client.prefetchQuery(dayQuery(garden, date)).then(() => stack.navigate('dayDetail', { date })),
    group: (id) =>
      void client
        .prefetchInfiniteQuery(groupHistoryQuery(garden, id))
        .then(() => stack.navigate('groupDetail', { id })),
  };
}
