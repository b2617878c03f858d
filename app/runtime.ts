import { notifyManager, QueryClient } from '@tanstack/react-query';

import { useNow } from '@/hooks/stores/now';
import { useReminderStore } from '@/hooks/stores/reminders';
import { createGarden, type Garden } from '@/lib/garden';
import type { Services } from '@/lib/services';

export interface Runtime {
  garden: Garden;
  queryClient: QueryClient;
}

// The default waits for a timer, which costs every screen a frame.
notifyManager.setScheduler(queueMicrotask);

/** Joins the garden to the caches and stores that screens read. */
export function createRuntime(services: Services): Runtime {
  const queryClient = new QueryClient({
    defaultOptions: {
      // `always`, or it would pause whenever it believes that it is offline. Only a write makes data stale,
      // and what no screen shows is dropped, so none opens on old rows.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, throwOnError: true },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });

  useNow.setState(services.clock());
  const garden = createGarden(services, {
    onChange: () => void queryClient.invalidateQueries(),
    onReport(report) {
      useNow.setState(services.clock());
      useReminderStore.setState({ report });
    },
  });
  return { garden, queryClient };
}
