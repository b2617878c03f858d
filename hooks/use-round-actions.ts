import { useState } from 'react';

import { useLocale } from '@/contexts/locale';
import { logRound } from '@/lib/actions/feedings';
import type { Garden } from '@/lib/garden';
import type { DuePair } from '@/lib/rules/due-pairs';
import { withRounds, type Round } from '@/lib/rules/rounds';

import { holdRound, releaseRound, showAsLogged, useHeldRounds } from './stores/held-rounds';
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
  async function logAndHold(garden: Garden, round: Round): Promise<void> {
    holdRound(round);
    const result = await logRound(garden, round).catch((error: unknown) => {
      releaseRound(round);
      return Promise.reject(error);
    });
    if (result.ok) {
      showAsLogged(round);
      toasts.logged(result.value);
    } else {
      releaseRound(round);
      showToast(t('due.outdated'));
    }
  }
  const done = useAction(logAndHold, { oneAtATime: true });
  return {
    done,
    later: sheets.moveRound,
    open: (pairs) =>
      sheets.log({ fertilizerId: pairs[0]?.fertilizerId, groupIds: pairs.map(({ groupId }) => groupId) }),
  };
}

/** The rounds, with those that were just logged still in their places. */
export function useRoundsWithHeld(rounds: Round[]): Round[] {
  const { held } = useHeldRounds();
  return held.length === 0
    ? rounds
    : withRounds(
        rounds,
        held.map(({ round }) => round),
      );
}

/** For what stands above the rounds: the feeding that Done adds must not push another Done under the finger. */
export function useStillWhileHeld<Value>(value: Value): Value {
  const holding = useHeldRounds(({ held }) => held.length > 0);
  const [shown, setShown] = useState(value);
  if (shown !== value && (!holding || shown === undefined)) setShown(value);
  return shown;
}
