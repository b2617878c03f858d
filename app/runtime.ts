import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { createQueryClient, monthQuery, refreshQueries } from '@/hooks/queries';
import { useDueSoonRequest } from '@/hooks/stores/due-soon';
import { useNow } from '@/hooks/stores/now';
import { useReminderReport } from '@/hooks/stores/reminder-report';
import { hideToast } from '@/hooks/stores/toast';
import { diagnose, readSettingsLeft } from '@/lib/actions/recovery';
import type { Backup } from '@/lib/backup/format';
import { salvageSettings } from '@/lib/backup/salvage';
import type { StorageFault } from '@/lib/db/faults';
import { createGarden, type Garden } from '@/lib/garden';
import type { Settings } from '@/lib/rules/model';
import type { Services } from '@/lib/services';
import { firstOfMonth } from '@/lib/time/dates';
import { afterNextFrame } from '@/utils/next-frame';

import { loadFonts } from './fonts';

export type Failure = StorageFault | 'cannotOpen' | 'crash';

type Stage =
  | { name: 'starting' }
  | { name: 'running'; garden: Garden }
  /** `settings` hold only values that keep their rules, since a garbled theme would leave the screen blank. */
  | { name: 'failed'; failure: Failure; settings?: Backup['settings'] };

/** All that outlives the screens. Android can mount those again in mid-write, so make one for the process. */
export interface Runtime {
  services: Services;
  queryClient: QueryClient;
  stage: StoreApi<Stage>;
  /** Opens the garden. Call it again to retry. It never rejects. */
  start: () => Promise<void>;
  crash: (error: unknown) => void;
}

export function createRuntime(services: Services): Runtime {
  const stage = createStore<Stage>(() => ({ name: 'starting' }));
  const queryClient = createQueryClient();

  async function fail(error: unknown, otherwise: Failure, known?: Settings): Promise<Stage> {
    const failure = (await diagnose(services, error)) ?? otherwise;
    if (failure !== 'otherTab') services.logError(error);
    if (known) return { name: 'failed', failure, settings: salvageSettings([known]) };
    const left = failure === 'damaged' && (await readSettingsLeft(services).catch(services.logError));
    return { name: 'failed', failure, settings: left || undefined };
  }

  function crash(error: unknown): void {
    const current = stage.getState();
    if (current.name !== 'running') return;
    stage.setState({ name: 'starting' }, true);
    hideToast('undoable');
    void fail(error, 'crash', current.garden.snapshot().settings).then((failed) =>
      stage.setState(failed, true),
    );
  }

  async function openGarden(): Promise<Stage> {
    const garden = createGarden(services, await services.storage.open(), {
      onDamage: crash,
      whenDrawn: afterNextFrame,
      onChange(tables) {
        hideToast('undoable');
        useDueSoonRequest.setState({ outdated: false });
        return refreshQueries(queryClient, tables);
      },
      onReport: (report) => useReminderReport.setState(report, true),
    });
    const moment = services.clock();
    useNow.setState(moment);
    queryClient.clear();
    // Read before the first render, so that the Calendar is drawn once, whole.
    await garden.state();
    await queryClient.fetchQuery(monthQuery(garden, firstOfMonth(moment.today)));
    return { name: 'running', garden };
  }

  async function start(): Promise<void> {
    stage.setState({ name: 'starting' }, true);
    hideToast('plain');
    const opening = openGarden().catch((error: unknown) => fail(error, 'cannotOpen'));
    await loadFonts();
    stage.setState(await opening, true);
  }

  return { services, queryClient, stage, start, crash };
}
