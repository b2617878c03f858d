// A sheet that waits while the grower is in an editor, or has followed a notification. This module watches what
// happens meanwhile, so that no editor and no Delete button has to know of it.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useGarden } from '@/contexts/garden';
import { hasFeeding } from '@/lib/db/history';
import { keepingDeleted } from '@/lib/forms/feeding-draft';
import type { Garden } from '@/lib/garden';
import { rowsOf, type GardenState } from '@/lib/rules/garden-state';
import type { Translate } from '@/lib/text/i18n';

import { askToDiscard } from './ask-to-discard';
import { useStack } from './routes';
import { closeSheet, showSheet, useSheetStore, type OpenSheet } from './stores/sheet';

export const useSetAsideSheet = create<OpenSheet | null>(() => null);

function setAside(sheet: OpenSheet | null): void {
  useSetAsideSheet.setState(sheet, true);
}

export function resumeSheet(): void {
  const sheet = useSetAsideSheet.getState();
  setAside(null);
  if (sheet) showSheet(sheet);
}

export function dropSheets(): void {
  setAside(null);
  closeSheet();
}

/** Opens a sheet, unless the grower would rather finish the one that waits. */
export async function openSheet(sheet: OpenSheet, t: Translate): Promise<void> {
  if (
    useSetAsideSheet.getState()?.draft.isChanged() &&
    !(await askToDiscard(t, t('feeding.unfinishedTitle')))
  )
    return resumeSheet();
  setAside(null);
  showSheet(sheet);
}

/** Clears the screen for a notification, and keeps a draft that the grower has worked on. */
export function putSheetAway(): void {
  const { open } = useSheetStore.getState();
  // A round is about today, which the notification may be about to change.
  const isRound = open?.kind === 'nextFeeding' && !open.draft.store.getState().values.planning;
  if (open?.draft.isChanged() && !isRound) setAside(open);
  closeSheet();
}

function missingFrom<Named extends { id: string }>(others: Named[], records: Named[]): Named[] {
  const ids = new Set(others.map(({ id }) => id));
  return records.filter(({ id }) => !ids.has(id));
}

function chooseAdded(sheet: OpenSheet, before: GardenState, now: GardenState): void {
  if (sheet.kind === 'schedule') return;
  const [fertilizer] = missingFrom(before.fertilizers, now.fertilizers);
  const [group] = missingFrom(before.groups, now.groups);
  const { groupIds } = sheet.draft.store.getState().values;
  if (fertilizer) sheet.draft.change({ fertilizerId: fertilizer.id });
  if (group && groupIds !== 'all') sheet.draft.change({ groupIds: [...groupIds, group.id] });
}

/** Leads from the open sheet to an editor. The sheet comes back afterwards, with the new record chosen. */
export function useVisitEditor(): (record: 'group' | 'fertilizer', name: string) => void {
  const garden = useGarden();
  const stack = useStack();
  const root = useNavigation();
  // It has no state before the first navigation.
  const depth = (): number => root.getState()?.routes.length ?? 1;
  return (record, name) => {
    const sheet = useSheetStore.getState().open;
    if (!sheet) return;
    const before = garden.snapshot();
    const sheetDepth = depth();
    setAside(sheet);
    closeSheet();
    stack.navigate(`${record}Editor`, { name });
    const stop = stack.addListener('state', () => {
      if (depth() > sheetDepth) return;
      stop();
      if (useSetAsideSheet.getState() !== sheet) return;
      chooseAdded(sheet, before, garden.snapshot());
      resumeSheet();
    });
  };
}

/** Says whether the sheet still has something to save to. An edit keeps what was deleted, as "(deleted)". */
async function followDeletions(sheet: OpenSheet, before: GardenState, garden: Garden): Promise<boolean> {
  const now = garden.snapshot();
  if (sheet.kind === 'nextFeeding') return true;
  if (sheet.kind === 'schedule') return rowsOf(now, [sheet.draft.store.getState().values]).length > 0;
  const { store, change } = sheet.draft;
  for (const table of ['groups', 'fertilizers'] as const) {
    for (const record of missingFrom<{ id: string; name: string }>(now[table], before[table])) {
      change(keepingDeleted(store.getState().values, table, record));
    }
  }
  const { id, savedDate } = store.getState().values;
  return savedDate === null || garden.read((reader) => hasFeeding(reader, id));
}

/** Keeps the waiting sheet true to the records. Call it once. */
export function useSetAsideWatch(): void {
  const garden = useGarden();
  const sheet = useSetAsideSheet();
  useEffect(() => {
    if (!sheet) return undefined;
    let before = garden.snapshot();
    return garden.subscribe(() => {
      followDeletions(sheet, before, garden)
        .then((alive) => !alive && useSetAsideSheet.getState() === sheet && setAside(null))
        .catch(garden.logError);
      before = garden.snapshot();
    });
  }, [garden, sheet]);
}
