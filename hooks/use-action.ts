import { MutationObserver, useQueryClient } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useRef } from 'react';

import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import type { Garden } from '@/lib/garden';
import type { Device } from '@/lib/services';

import { showToast } from './stores/toast';

interface Options<Value> {
  onDone?: (value: Value) => void;
  /** The toast for a fault. */
  failure?: ParseKeys;
  /** Ignores calls while one is under way, as a second tap on Save must be. */
  oneAtATime?: boolean;
}

/** As `useAction`, for the screen that has no garden because the database is damaged. */
export function useActionOn<Target extends Device, Args extends unknown[], Value>(
  target: Target,
  action: (target: Target, ...args: Args) => Promise<Value>,
  { onDone, failure = 'common.saveFailed', oneAtATime = false }: Options<Value> = {},
): (...args: Args) => void {
  const client = useQueryClient();
  const { t } = useLocale();
  const underWay = useRef(false);

  return (...args) => {
    if (oneAtATime && underWay.current) return;
    underWay.current = true;
    // Not `useMutation`, which would render the screen again as the write starts, ahead of its result.
    void new MutationObserver(client, { mutationFn: () => action(target, ...args) })
      .mutate()
      .then(onDone, (error: unknown) => {
        target.logError(error);
        showToast(t(failure), 'danger');
      })
      .finally(() => (underWay.current = false));
  };
}

/** Gives the function that runs one of `lib/actions`. A fault is logged and shown, and `onDone` does not run. */
export function useAction<Args extends unknown[], Value>(
  action: (garden: Garden, ...args: Args) => Promise<Value>,
  options?: Options<Value>,
): (...args: Args) => void {
  return useActionOn(useGarden(), action, options);
}
