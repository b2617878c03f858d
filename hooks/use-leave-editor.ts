import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useLocale } from '@/contexts/locale';

import { askToDiscard } from './ask-to-discard';
import { useStack } from './routes';
import type { Draft } from './stores/form';
import { resumeSheet } from './stores/sheet';

/**
 * Asks before an editor with unsaved input is left, and afterwards brings back the sheet that opened it.
 * Gives the function that leaves without the question.
 */
export function useLeaveEditor<Values>(draft: Draft<Values>, fromSheet = false): () => void {
  const stack = useStack();
  const { t } = useLocale();
  const finished = useRef(false);

  usePreventRemove(useStore(draft.store, draft.isChanged), ({ data }) => {
    if (finished.current) stack.dispatch(data.action);
    else void askToDiscard(t).then((discard) => discard && stack.dispatch(data.action));
  });

  useEffect(() => (fromSheet ? resumeSheet : undefined), [fromSheet]);

  return () => {
    if (finished.current) return;
    finished.current = true;
    stack.goBack();
  };
}
