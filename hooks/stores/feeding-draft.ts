import { create } from 'zustand';

import type { FeedingDraft } from '@/lib/feeding-draft';

interface DraftState {
  draft: FeedingDraft | null;
  /** Set aside while the grower is in an editor, or has followed a notification. */
  parked: boolean;
  /** Whether it holds typed text, which is never dropped without a question. */
  typedIn: boolean;
}

export const useDraftStore = create<DraftState>(() => ({ draft: null, parked: false, typedIn: false }));

export function startDraft(draft: FeedingDraft): void {
  useDraftStore.setState({ draft, parked: false, typedIn: false });
}

export function changeDraft(change: (draft: FeedingDraft) => FeedingDraft): void {
  useDraftStore.setState(({ draft }) => ({ draft: draft && change(draft) }));
}

export function typeIntoDraft(field: 'amount' | 'note', text: string): void {
  useDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, [field]: text }, typedIn: true }));
}

export function parkDraft(): void {
  useDraftStore.setState(({ draft }) => ({ parked: draft !== null }));
}

export function resumeDraft(): void {
  useDraftStore.setState({ parked: false });
}

export function dropDraft(): void {
  useDraftStore.setState(useDraftStore.getInitialState());
}
