import { create } from 'zustand';

import type { Round } from '@/lib/rules/rounds';

const SHOWN_FOR_MS = 1000;

export interface HeldRound {
  round: Round;
  /** False while its write is under way. */
  logged: boolean;
}

/** The rounds on which Done was just tapped. Each keeps its place, so that no stray tap logs the next one. */
export const useHeldRounds = create<{ held: HeldRound[] }>(() => ({ held: [] }));

function replace(round: Round, entries: HeldRound[]): void {
  useHeldRounds.setState(({ held }) => ({
    held: [...held.filter((entry) => entry.round !== round), ...entries],
  }));
}

export function holdRound(round: Round): void {
  replace(round, [{ round, logged: false }]);
}

export function releaseRound(round: Round): void {
  replace(round, []);
}

export function showAsLogged(round: Round): void {
  replace(round, [{ round, logged: true }]);
  setTimeout(() => releaseRound(round), SHOWN_FOR_MS);
}

export function releaseAllRounds(): void {
  useHeldRounds.setState({ held: [] });
}
