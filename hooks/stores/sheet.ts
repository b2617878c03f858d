import { create } from 'zustand';

import type { FeedingDraft } from '@/lib/forms/feeding-draft';
import type { ScheduleForm } from '@/lib/forms/forms';
import type { NextFeedingForm } from '@/lib/forms/next-feeding';

import type { Draft } from './form';

export type OpenSheet =
  | { kind: 'feeding'; draft: Draft<FeedingDraft> }
  | { kind: 'nextFeeding'; draft: Draft<NextFeedingForm> }
  | { kind: 'schedule'; draft: Draft<ScheduleForm> };

export const useSheetStore = create<{ open: OpenSheet | null }>(() => ({ open: null }));

export function showSheet(open: OpenSheet): void {
  useSheetStore.setState({ open });
}

export function closeSheet(): void {
  useSheetStore.setState({ open: null });
}
