import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  yes: string;
  /** "Cancel" unless given. */
  no?: string;
  /** Yes stays disabled until an accepted word is typed. */
  typed?: { prompt: string; accepts: (word: string) => boolean };
}

interface ConfirmState {
  question: Question | null;
  resolve: ((yes: boolean) => void) | null;
}

export const useConfirmStore = create<ConfirmState>(() => ({ question: null, resolve: null }));

export function answerQuestion(yes: boolean): void {
  const { resolve } = useConfirmStore.getState();
  useConfirmStore.setState({ question: null, resolve: null });
  resolve?.(yes);
}

/** Asks before something is destroyed. An in-app dialog, because `Alert` does nothing in a browser. */
export function ask(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise((resolve) => useConfirmStore.setState({ question, resolve }));
}
