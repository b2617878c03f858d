import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import type { Logged } from '@/lib/actions/feedings';
import type { Moved } from '@/lib/actions/next-feeding';
import type { Replaced } from '@/lib/db/writer';
import { formatNextDue } from '@/lib/format';

import { hideToast, showToast, showUndoToast } from './stores/toast';
import { useAction } from './use-action';

interface ResultToasts {
  undoable: (message: string, replaced: Replaced) => void;
  logged: (logged: Logged, message?: string) => void;
  moved: (moved: Moved) => void;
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
    moved: ({ dueDates, replaced }) =>
      undoable(formatNextDue(t, dates, dueDates) || t('next.removed'), replaced),
    logged({ groupCount, replaced }, message) {
      undoable(message ?? t('feeding.logged', { count: groupCount }), replaced);
      impactAsync(ImpactFeedbackStyle.Light).catch(logError);
    },
  };
}
