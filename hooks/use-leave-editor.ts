import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStore } from 'zustand';

import { useLocale } from '@/contexts/locale';

import { askToDiscard } from './ask-to-discard';
import { useStack } from './routes';
import type { Draft } from './stores/form';

/** Asks before an editor with unsaved input is left. Gives the function that leaves without the question. */
export function useLeaveEditor<Values>(draft: Draft<Values>): () => void {
  const stack = useStack();
  const { t } = useLocale();
  const finished = useRef(false);

  usePreventRemove(useStore(draft.store, draft.isChanged), ({ data }) => {
    if (finished.current) stack.dispatch(data.action);
    else void askToDiscard(t).then((discard) => discard && stack.dispatch(data.action));
  });

  return () => {
    if (finished.current) return;
    finished.current = true;
    stack.goBack();
  };
}
