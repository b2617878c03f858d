import { useQueryClient } from '@tanstack/react-query';

import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import type { LaterForm } from '@/lib/actions/put-off';
import type { PlanForm } from '@/lib/actions/schedules';
import { draftForEdit, draftForNewFeeding, type FeedingPrefill } from '@/lib/feeding-draft';
import { toScheduleForm } from '@/lib/forms';
import type { GardenState } from '@/lib/garden-state';
import type { DuePair, FeedingWithGroups, Schedule } from '@/lib/model';
import { startingTargets } from '@/lib/targets';

import { askToDiscard } from './ask-to-discard';
import { stateQuery } from './queries';
import { createDraft } from './stores/form';
import { resumeSheet, useSheetStore, type OpenSheet } from './stores/sheet';

interface Sheets {
  log: (prefill: FeedingPrefill) => void;
  edit: (feeding: FeedingWithGroups) => void;
  plan: (prefill: Partial<PlanForm>) => void;
  editSchedule: (schedule: Schedule) => void;
  putOff: (pairs: DuePair[]) => void;
}

/** The ways to open a sheet. */
export function useSheets(): Sheets {
  const { t } = useLocale();
  const garden = useGarden();
  const client = useQueryClient();
  // Read at the tap, so that no write makes every button that opens a sheet render again.
  const state = (): GardenState => client.getQueryData(stateQuery(garden).queryKey) as GardenState;

  async function open(sheet: OpenSheet): Promise<void> {
    const unfinished = useSheetStore.getState().parked?.draft.isChanged();
    if (unfinished && !(await askToDiscard(t, t('feeding.unfinishedTitle')))) resumeSheet();
    else useSheetStore.setState({ open: sheet, parked: null });
  }

  return {
    log(prefill) {
      const values = draftForNewFeeding(garden.newId(), garden.clock(), state(), prefill);
      void open({ kind: 'feeding', draft: createDraft(values) });
    },
    edit: (feeding) => void open({ kind: 'feeding', draft: createDraft(draftForEdit(feeding)) }),
    plan(prefill) {
      const values = { ...startingTargets(state(), prefill), plannedOn: prefill.plannedOn ?? null };
      void open({ kind: 'plan', draft: createDraft(values) });
    },
    editSchedule: (schedule) => void open({ kind: 'schedule', draft: createDraft(toScheduleForm(schedule)) }),
    putOff(pairs) {
      const groupIds = [...new Set(pairs.map(({ groupId }) => groupId))];
      // It is never parked, so it need not displace a sheet that is.
      useSheetStore.setState({
        open: { kind: 'later', draft: createDraft<LaterForm>({ pairs, groupIds, date: null }) },
      });
    },
  };
}
