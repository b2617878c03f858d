import { useLocale } from '@/contexts/locale';
import { bringBack } from '@/lib/actions/put-off';
import { switchPairs } from '@/lib/actions/schedules';
import type { Replaced } from '@/lib/db/writer';
import type { Garden } from '@/lib/garden';
import type { Pair } from '@/lib/model';

import { useAction } from './use-action';
import { useResultToasts } from './use-result-toasts';

export type PairControls = Record<'switchOn' | 'switchOff' | 'stop' | 'bringBack', (pairs: Pair[]) => void>;

/** Starts and stops reminding, and takes back a putting off, each with Undo. */
export function usePairControls(onDone?: () => void): PairControls {
  const { t } = useLocale();
  const toasts = useResultToasts();
  const run = useAction(async (garden, write: (garden: Garden) => Promise<Replaced>, message: string) => {
    toasts.undoable(message, await write(garden));
    onDone?.();
  });
  return {
    switchOff: (pairs) => run((garden) => switchPairs(garden, pairs, false), t('later.switchedOff')),
    switchOn: (pairs) => run((garden) => switchPairs(garden, pairs, true), t('later.started')),
    // Away from the switch, the toast says where to find it.
    stop: (pairs) => run((garden) => switchPairs(garden, pairs, false), t('later.stopped')),
    bringBack: (pairs) => run((garden) => bringBack(garden, pairs), t('later.undone')),
  };
}
