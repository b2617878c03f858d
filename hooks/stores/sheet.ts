import { create } from 'zustand';

import type { NamedTable } from '@/lib/db/groups-and-fertilizers';
import { keepingDeleted, type FeedingDraft } from '@/lib/feeding-draft';
import type { ScheduleForm } from '@/lib/forms';
import type { NextFeedingForm } from '@/lib/next-feeding';

import type { Draft } from './form';

export type OpenSheet =
  | { kind: 'feeding'; draft: Draft<FeedingDraft> }
  | { kind: 'nextFeeding'; draft: Draft<NextFeedingForm> }
  | { kind: 'schedule'; draft: Draft<ScheduleForm> };

interface SheetState {
  open: OpenSheet | null;
  /** Set aside while the grower is in an editor, or has followed a notification. */
  parked: OpenSheet | null;
}

export const useSheetStore = create<SheetState>(() => ({ open: null, parked: null }));

export function closeSheet(): void {
  useSheetStore.setState({ open: null });
}

export function parkSheet(): void {
  useSheetStore.setState(({ open, parked }) => ({ open: null, parked: open ?? parked }));
}

/** Clears the screen for a notification, and keeps a draft that the grower has worked on. */
export function putSheetAway(): void {
  const { open } = useSheetStore.getState();
  // A round is about today, which the notification may be about to change.
  const isRound = open?.kind === 'nextFeeding' && !open.draft.store.getState().values.planning;
  if (open?.draft.isChanged() && !isRound) parkSheet();
  else closeSheet();
}

export function resumeSheet(): void {
  useSheetStore.setState(({ open, parked }) => ({ open: parked ?? open, parked: null }));
}

export function dropSheets(): void {
  useSheetStore.setState(useSheetStore.getInitialState());
}

/** A record that was added from the sheet comes back chosen. */
export function chooseInParkedSheet(record: 'group' | 'fertilizer', id: string): void {
  const { parked } = useSheetStore.getState();
  if (parked?.kind !== 'feeding' && parked?.kind !== 'nextFeeding') return;
  const { groupIds } = parked.draft.store.getState().values;
  if (record === 'fertilizer') parked.draft.change({ fertilizerId: id });
  else if (groupIds !== 'all') parked.draft.change({ groupIds: [...groupIds, id] });
}

/** Saving it would bring the deleted feeding back. */
export function dropParkedEditOf(feedingId: string): void {
  const { parked } = useSheetStore.getState();
  if (parked?.kind === 'feeding' && parked.draft.store.getState().values.id === feedingId) dropSheets();
}

export function noteDeletionInParkedSheet(table: NamedTable, record: { id: string; name: string }): void {
  const { parked } = useSheetStore.getState();
  if (parked?.kind === 'schedule') {
    const { groupId, fertilizerId } = parked.draft.store.getState().values;
    if (record.id === (table === 'groups' ? groupId : fertilizerId)) dropSheets();
  }
  if (parked?.kind !== 'feeding') return;
  parked.draft.change(keepingDeleted(parked.draft.store.getState().values, table, record));
}
