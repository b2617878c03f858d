import { createStore, type StoreApi } from 'zustand';

import type { Problems } from '@/lib/forms/forms';

export interface FormState<Values> {
  values: Values;
  /** What the form opened with. */
  original: Values;
  problems: Problems<Values>;
  /** Counts refused saves. */
  refusals: number;
}

/** What a sheet or an editor holds. It is outside React, so it can outlive them. */
export interface Draft<Values> {
  store: StoreApi<FormState<Values>>;
  /** A field's problem lasts until the field is changed. */
  change(changes: Partial<Values>): void;
  isChanged(): boolean;
}

export function createDraft<Values extends object>(original: Values, values = original): Draft<Values> {
  const store = createStore<FormState<Values>>(() => ({ values, original, problems: {}, refusals: 0 }));
  return {
    store,
    isChanged: () => JSON.stringify(store.getState().values) !== JSON.stringify(original),
    change(changes) {
      const cleared = Object.fromEntries(Object.keys(changes).map((field) => [field, undefined]));
      store.setState((form) => ({
        values: { ...form.values, ...changes },
        problems: { ...form.problems, ...cleared },
      }));
    },
  };
}
