import { useStore } from 'zustand';

import { useLocale } from '@/contexts/locale';
import type { Problem } from '@/lib/forms/field-rules';
import type { Problems } from '@/lib/forms/forms';
import type { Garden } from '@/lib/garden';
import type { Result } from '@/lib/result';

import type { Draft, FormState } from './stores/form';
import { useAction } from './use-action';

type Save<Values, Saved, Args extends unknown[] = []> = (
  garden: Garden,
  values: Values,
  ...args: Args
) => Promise<Result<Saved, Problems<Values>>>;

export interface Form<Values, Args extends unknown[] = []> extends FormState<Values> {
  change(changes: Partial<Values>): void;
  /** The field's problem in the app's language. */
  problem(field: keyof Values): string | undefined;
  submit: (...args: Args) => void;
}

/** Serves every sheet and editor. A refused or failed save keeps the draft, and two taps on Save make one save. */
export function useForm<Values, Saved, Args extends unknown[] = []>(
  draft: Draft<Values>,
  save: Save<Values, Saved, Args>,
  onSaved: (saved: Saved, values: Values) => void,
  /** For problems that more than their own field can cause. Each is shown only while this still finds it. */
  findProblems?: (values: Values) => Problems<Values>,
): Form<Values, Args> {
  const { t } = useLocale();
  const { store, change } = draft;
  const state = useStore(store);
  const refused = Object.keys(state.problems).filter((field) => state.problems[field as keyof Values]);
  const found = refused.length > 0 && findProblems ? findProblems(state.values) : state.problems;
  const problems = Object.fromEntries(
    refused.map((field) => [field, found[field as keyof Values]]),
  ) as Problems<Values>;

  const submit = useAction((garden, ...args: Args) => save(garden, store.getState().values, ...args), {
    oneAtATime: true,
    onDone(result) {
      if (result.ok) onSaved(result.value, store.getState().values);
      else store.setState(({ refusals }) => ({ problems: result.refusal, refusals: refusals + 1 }));
    },
  });

  function problem(field: keyof Values): string | undefined {
    const key: Problem | undefined = problems[field];
    return key && t(`problem.${key}`);
  }

  return { ...state, problems, change, problem, submit };
}
