import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { draftForEdit, draftForNewFeeding, type FeedingPrefill } from '@/lib/forms/feeding-draft';
import { toScheduleForm } from '@/lib/forms/forms';
import type { NextFeedingForm } from '@/lib/forms/next-feeding';
import { startingTargets } from '@/lib/forms/targets';
import { duePairsOn } from '@/lib/rules/due-pairs';
import type { FeedingWithGroups, Pair, Schedule } from '@/lib/rules/model';
import { gatherRounds, type Round } from '@/lib/rules/rounds';

import { openSheet } from './set-aside-sheet';
import { createDraft } from './stores/form';
import { showSheet, type OpenSheet } from './stores/sheet';

interface Sheets {
  log: (prefill: FeedingPrefill) => void;
  edit: (feeding: FeedingWithGroups) => void;
  plan: (prefill: Partial<NextFeedingForm>) => void;
  editSchedule: (schedule: Schedule) => void;
  movePair: (pair: Pair) => void;
  moveRound: (round: Round) => void;
}

const NO_MOVE = { planning: false, otherRounds: [], wholeDay: false, date: null };

/** The ways to open a sheet. */
export function useSheets(): Sheets {
  const { t } = useLocale();
  const garden = useGarden();
  // Read at the tap, so that no write makes every button that opens a sheet render again.
  const state = garden.snapshot;

  const open = (sheet: OpenSheet): Promise<void> => openSheet(sheet, t);

  /** It is answered in a tap, so it need not displace a sheet that waits. */
  function move(fertilizerId: string, pairs: Pair[], otherRounds: Pair[][] = []): void {
    const values = { ...NO_MOVE, fertilizerId, groupIds: pairs.map(({ groupId }) => groupId), otherRounds };
    showSheet({ kind: 'nextFeeding', draft: createDraft<NextFeedingForm>(values) });
  }

  return {
    log(prefill) {
      const values = draftForNewFeeding(garden.newId(), garden.clock(), state(), prefill);
      void open({ kind: 'feeding', draft: createDraft(values) });
    },
    edit: (feeding) => void open({ kind: 'feeding', draft: createDraft(draftForEdit(feeding)) }),
    plan(prefill) {
      const values = { ...NO_MOVE, ...prefill, ...startingTargets(state(), prefill), planning: true };
      void open({ kind: 'nextFeeding', draft: createDraft<NextFeedingForm>(values) });
    },
    editSchedule: (schedule) => void open({ kind: 'schedule', draft: createDraft(toScheduleForm(schedule)) }),
    movePair: (pair) => move(pair.fertilizerId, [pair]),
    moveRound({ key, workDay, fertilizerId, pairs }) {
      const { today } = garden.clock();
      const due = duePairsOn(state(), today).filter(({ dueDate }) => dueDate <= today);
      const others = workDay === today ? gatherRounds(due, today).filter((round) => round.key !== key) : [];
      move(
        fertilizerId,
        pairs,
        others.map((round) => round.pairs),
      );
    },
  };
}
