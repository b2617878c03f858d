import { create } from 'zustand';

interface DueSoonRequest {
  /** What the Calendar has yet to scroll to. */
  reveal: 'dueSoon' | 'notice' | null;
  /** A button wrote nothing because its round had changed, and "Due soon" says so. */
  outdated: boolean;
}

export const useDueSoonRequest = create<DueSoonRequest>(() => ({ reveal: null, outdated: false }));

export function revealDueSoon({ outdated } = { outdated: false }): void {
  useDueSoonRequest.setState({ reveal: 'dueSoon', outdated });
}

/** The warning about a refused permission stands at the top, far from the button that asked. */
export function revealNotice(): void {
  useDueSoonRequest.setState({ reveal: 'notice' });
}

export function markRevealed(): void {
  useDueSoonRequest.setState({ reveal: null });
}
