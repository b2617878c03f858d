import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import type { Logged } from '@/lib/actions/feedings';
import type { Moved } from '@/lib/actions/next-feeding';
import type { Replaced } from '@/lib/db/writer';
import { formatDose, formatNextDue, joinFacts } from '@/lib/text/format';

import { releaseAllRounds } from './stores/held-rounds';
import { showToast, showUndoToast } from './stores/toast';
import { useAction } from './use-action';

/** What a write changed, which is how its Undo reports back. */
type Change = 'logged' | 'updated' | 'deleted' | 'schedule';

interface ResultToasts {
  undoable: (message: string, replaced: Replaced, change?: Change, detail?: string) => void;
  logged: (logged: Logged, change?: 'logged' | 'updated') => void;
  moved: (moved: Moved) => void;
}

/** Says what a write did, with Undo. A Save that changed nothing says nothing, and leaves the last Undo alone. */
export function useResultToasts(): ResultToasts {
  const { t, dates } = useLocale();
  const { clock, logError } = useGarden();
  const undo = useAction(
    async (garden, replaced: Replaced, change: Change, detail?: string) => {
      if (!(await garden.undo(replaced))) return;
      releaseAllRounds();
      showToast(t(`undone.${change}`), 'ink', detail);
    },
    { oneAtATime: true },
  );

  const undoable: ResultToasts['undoable'] = (message, replaced, change = 'schedule', detail) => {
    if (replaced.length > 0) showUndoToast(message, () => undo(replaced, change, detail), detail);
  };

  return {
    undoable,
    moved({ dueDates, replaced }) {
      const message = formatNextDue(t, dates, dueDates) || t('next.removed');
      // A notification's "Tomorrow" deserves an answer even where its pairs are due later anyway.
      if (replaced.length === 0) showToast(message);
      undoable(message, replaced);
    },
    logged({ groupCount, fertilizerName, doses, date, replaced }, change = 'logged') {
      const detail = joinFacts(
        fertilizerName,
        doses
          .map((dose) => formatDose(t, dose))
          .filter(Boolean)
          .join(', '),
        date !== clock().today && dates.withWeekday(date),
      );
      undoable(t(`feeding.${change}`, { count: groupCount }), replaced, change, detail);
      if (replaced.length > 0) impactAsync(ImpactFeedbackStyle.Light).catch(logError);
    },
  };
}
