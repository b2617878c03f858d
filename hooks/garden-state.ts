// How screens read the state. Each draws again only when the slice that it selects has changed.
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { useGarden } from '@/contexts/garden';
import type { GardenState } from '@/lib/rules/garden-state';

type Keep<Slice> = (before: Slice | undefined, now: Slice) => Slice;
type Selection<Source, Slice> = (
  source: Source,
  select: (source: Source) => Slice,
  keep: Keep<Slice>,
) => Slice;

function createSelection<Source, Slice>(): Selection<Source, Slice> {
  let last: { source: Source; select: unknown; slice: Slice } | undefined;
  return (source, select, keep) => {
    if (!last || last.source !== source || last.select !== select)
      last = { source, select, slice: keep(last?.slice, select(source)) };
    return last.slice;
  };
}

/** Gives a selector whose result stays the same object for as long as it is equal, or as `keep` decides. */
export function useSteady<Source, Slice>(
  select: (source: Source) => Slice,
  keep: Keep<Slice> = replaceEqualDeep,
): (source: Source) => Slice {
  const [selection] = useState(createSelection<Source, Slice>);
  return (source) => selection(source, select, keep);
}

/** For a part of the state as it is, or a plain value. Wrap a selector that builds objects in `useSteady`. */
export function useGardenState<Slice>(select: (state: GardenState) => Slice): Slice {
  const { subscribe, snapshot } = useGarden();
  return useSyncExternalStore(subscribe, () => select(snapshot()));
}

/** For sheets and editors: the only write that they see is their own. */
export function useWholeState(): GardenState {
  return useGardenState((state) => state);
}

export function useSettings(): GardenState['settings'] {
  return useGardenState(({ settings }) => settings);
}
