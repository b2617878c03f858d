import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useGarden } from '@/contexts/garden';
import type { Garden } from '@/lib/garden';
import { afterNextFrame } from '@/utils/next-frame';

import { useNow } from './stores/now';

const MINUTE = 60_000;

async function catchUp(garden: Garden): Promise<void> {
  useNow.setState(garden.clock());
  await afterNextFrame();
  await garden.rebuildReminders();
}

/** Reads the clock as each minute starts, since no event tells of a new day or zone. Returns its stop function. */
function watchClock(garden: Garden): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    const [before, moment] = [useNow.getState(), garden.clock()];
    useNow.setState(moment);
    if (moment.today !== before.today || moment.zone.name !== before.zone.name)
      void garden.rebuildReminders();
    timer = setTimeout(tick, MINUTE - (moment.now % MINUTE));
  }
  tick();
  return () => clearTimeout(timer);
}

/** Keeps "today" and the reminders true to the phone's clock: at start, on each return, and while in front. */
export function useClockSync(): void {
  const garden = useGarden();
  useEffect(() => {
    const onForeground = (): void => void catchUp(garden).catch(garden.logError);
    onForeground();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onForeground());
    return () => subscription.remove();
  }, [garden]);
  useEffect(() => watchClock(garden), [garden]);
}
