import { useMutation } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useRef } from 'react';

import { useGarden } from '@/contexts/garden';
import type { Garden } from '@/lib/garden';

import { showToast } from './stores/toast';
import { useLocale } from './use-locale';

interface Options<Value> {
  onDone?: (value: Value) => void;
  /** The toast for a fault. */
  failure?: ParseKeys;
  /** Ignores calls while one is under way, as a second tap on Save must be. */
  oneAtATime?: boolean;
}

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
}

/** Runs one of `lib/actions` for a screen. A fault is logged and shown, and `onDone` does not run. */
export function useAction<Args extends unknown[], Value>(
  action: (garden: Garden, ...args: Args) => Promise<Value>,
  { onDone, failure = 'common.saveFailed', oneAtATime = false }: Options<Value> = {},
): Action<Args> {
  const garden = useGarden();
  const { t } = useLocale();
  // A ref, because two taps can land before the next render.
  const underWay = useRef(false);
  const { mutate, reset, isPending } = useMutation({
    mutationFn: (args: Args) => action(garden, ...args),
    onSuccess: (value) => onDone?.(value),
    onError(error) {
      garden.logError(error);
      showToast(t(failure), 'danger');
    },
    onSettled() {
      underWay.current = false;
    },
  });

  function run(...args: Args): void {
    if (oneAtATime && underWay.current) return;
    underWay.current = true;
    // Reset, because a mutation holds on to its arguments and result, which can be a whole backup.
    mutate(args, { onSettled: () => reset() });
  }

  return { run, busy: isPending };
}
