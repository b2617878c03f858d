import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import type { Logged } from '@/lib/actions/feedings';
import type { PutOff } from '@/lib/actions/put-off';
import type { Replaced } from '@/lib/db/writer';

import { hideToast, showToast, showUndoToast } from './stores/toast';
import { useAction } from './use-action';

interface ResultToasts {
  undoable: (message: string, replaced: Replaced) => void;
  logged: (logged: Logged, message?: string) => void;
  putOff: (putOff: PutOff) => void;
}

/** Says what a write did, with Undo. */
export function useResultToasts(): ResultToasts {
  const { t, dates } = useLocale();
  const { logError } = useGarden();
  const undo = useAction((garden, replaced: Replaced) => garden.undo(replaced), { oneAtATime: true });

  function undoable(message: string, replaced: Replaced): void {
    // Beside this message, an earlier Undo would seem to belong to it.
    hideToast('undoable');
    if (replaced.length === 0) showToast(message);
    else showUndoToast(message, () => undo(replaced));
  }

  return {
    undoable,
    putOff: ({ until, replaced }) => undoable(t('due.putOff', { date: dates.short(until) }), replaced),
    logged({ groupCount, replaced }, message) {
      undoable(message ?? t('feeding.logged', { count: groupCount }), replaced);
      impactAsync(ImpactFeedbackStyle.Light).catch(logError);
    },
  };
}
