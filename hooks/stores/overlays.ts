import { create } from 'zustand';

/** The ids of the open sheets and dialogs, the topmost last. */
export const useOverlayStore = create<{ open: string[] }>(() => ({ open: [] }));

/** Returns the function that takes it off again. */
export function addOverlay(id: string): () => void {
  useOverlayStore.setState(({ open }) => ({ open: [...open, id] }));
  return () => useOverlayStore.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
}
