import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { Problems } from '@/lib/forms';
import type { Garden } from '@/lib/garden';
import type { Result } from '@/lib/result';

import { askToDiscard } from './ask-to-discard';
import { useStack } from './routes';
import { resumeDraft } from './stores/feeding-draft';
import { useAction } from './use-action';
import { useLocale } from './use-locale';

interface Options<Form, Saved> {
  /** The record as it is stored, or a blank one. */
  stored: () => Form;
  /** Unsaved input to start from. */
  unsaved?: Form;
  save: (garden: Garden, form: Form) => Promise<Result<Saved, Problems<Form>>>;
  onSaved: (saved: Saved) => void;
  fromSheet?: boolean;
}

export interface Editor<Form> {
  form: Form;
  problems: Problems<Form>;
  /** Counts refused saves. */
  refusals: number;
  saving: boolean;
  set: <Field extends keyof Form>(field: Field, value: Form[Field]) => void;
  submit: () => void;
  /** Leaves without the question about unsaved input. */
  leave: () => void;
}

/** The state of a group or fertilizer editor. Unsaved input is not left behind without a question. */
export function useEditor<Form extends object, Saved>(options: Options<Form, Saved>): Editor<Form> {
  const { stored, unsaved, save, onSaved, fromSheet } = options;
  const stack = useStack();
  const { t } = useLocale();
  const [original] = useState(stored);
  const [form, setForm] = useState(unsaved ?? original);
  const [problems, setProblems] = useState<Problems<Form>>({});
  const [refusals, setRefusals] = useState(0);
  const finished = useRef(false);

  const changed = (Object.keys(form) as (keyof Form)[]).some((field) => form[field] !== original[field]);
  usePreventRemove(changed, ({ data }) => {
    if (finished.current) stack.dispatch(data.action);
    else void askToDiscard(t).then((discard) => discard && stack.dispatch(data.action));
  });

  useEffect(() => (fromSheet ? resumeDraft : undefined), [fromSheet]);

  function leave(): void {
    if (finished.current) return;
    finished.current = true;
    stack.goBack();
  }

  const saving = useAction(save, {
    oneAtATime: true,
    onDone(result) {
      if (result.ok) {
        onSaved(result.value);
        leave();
      } else {
        setProblems(result.refusal);
        setRefusals((count) => count + 1);
      }
    },
  });

  return {
    form,
    problems,
    refusals,
    leave,
    saving: saving.busy,
    submit: () => saving.run(form),
    set(field, value) {
      setForm((current) => ({ ...current, [field]: value }));
      setProblems((current) => ({ ...current, [field]: undefined }));
    },
  };
}
