import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

interface Pile {
  useIsEmpty: () => boolean;
  /** Puts the component on top while it is mounted, and says whether it still is the topmost. */
  useIsOnTop: () => boolean;
}

/** Keeps the order of components that lie over one another. */
export function createPile(): Pile {
  const useIds = create<{ ids: string[] }>(() => ({ ids: [] }));
  return {
    useIsEmpty: () => useIds(({ ids }) => ids.length === 0),
    useIsOnTop() {
      const id = useId();
      useLayoutEffect(() => {
        useIds.setState(({ ids }) => ({ ids: [...ids, id] }));
        return () => useIds.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
      }, [id]);
      return useIds(({ ids }) => ids.at(-1) === id || !ids.includes(id));
    },
  };
}

/** The open sheets and dialogs. */
export const { useIsEmpty: useNoOverlay, useIsOnTop: useIsTopOverlay } = createPile();
