import { useLocale } from '@/contexts/locale';
import { switchPairs } from '@/lib/actions/schedules';
import type { Pair } from '@/lib/rules/model';

import { useAction } from './use-action';
import { useResultToasts } from './use-result-toasts';

export type PairControls = Record<'switchOn' | 'switchOff' | 'stop', (pairs: Pair[]) => void>;

/** Starts and stops reminding, with Undo. */
export function usePairControls(onDone?: () => void): PairControls {
  const { t } = useLocale();
  const toasts = useResultToasts();
  const run = useAction(async (garden, pairs: Pair[], on: boolean, message: string) => {
    toasts.undoable(message, await switchPairs(garden, pairs, on));
    onDone?.();
  });
  return {
    switchOff: (pairs) => run(pairs, false, t('later.switchedOff')),
    switchOn: (pairs) => run(pairs, true, t('later.started')),
    // Away from the switch, the toast says where to find it.
    stop: (pairs) => run(pairs, false, t('later.stopped')),
  };
}
