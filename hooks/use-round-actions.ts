import { useLocale } from '@/contexts/locale';
import { logRound } from '@/lib/actions/feedings';
import type { DuePair } from '@/lib/due-pairs';
import type { Round } from '@/lib/rounds';

import { showToast } from './stores/toast';
import { useAction } from './use-action';
import { useResultToasts } from './use-result-toasts';
import { useSheets } from './use-sheets';

export interface RoundActions {
  done: (round: Round) => void;
  later: (round: Round) => void;
  /** Opens the sheet for pairs of one fertilizer. */
  open: (pairs: DuePair[]) => void;
}

export function useRoundActions(): RoundActions {
  const { t } = useLocale();
  const sheets = useSheets();
  const toasts = useResultToasts();
  const done = useAction(logRound, {
    oneAtATime: true,
    onDone: (result) => (result.ok ? toasts.logged(result.value) : showToast(t('due.outdated'))),
  });
  return {
    done,
    later: sheets.moveRound,
    open: (pairs) =>
      sheets.log({ fertilizerId: pairs[0]?.fertilizerId, groupIds: pairs.map(({ groupId }) => groupId) }),
  };
}
