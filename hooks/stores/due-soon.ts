import { create } from 'zustand';

interface DueSoonRequest {
  /** The Calendar has yet to scroll to "Due soon". */
  reveal: boolean;
  /** A button wrote nothing because its round had changed, and "Due soon" says so. */
  outdated: boolean;
}

export const useDueSoonRequest = create<DueSoonRequest>(() => ({ reveal: false, outdated: false }));

export function revealDueSoon({ outdated } = { outdated: false }): void {
  useDueSoonRequest.setState({ reveal: true, outdated });
}

export function markDueSoonRevealed(): void {
  useDueSoonRequest.setState({ reveal: false });
}
