import { StorageError } from '@/lib/db/faults';

/** Together, long enough for a tab that is closing or reloading to let go. */
const TRIES = 20;
const PAUSE_MS = 50;

let claimed = false;

function tryToLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('garden-storage', { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        // Never settles, so the lock lasts as long as the tab.
        return lock && new Promise(() => undefined);
      })
      .catch(reject);
  });
}

/**
 * Only one tab can hold the database file. This tells that case from a real fault. It counts refusals and not
 * time, which a slow start could use up before a free lock is handed over.
 */
export async function claimStorage(): Promise<void> {
  for (let tries = 0; tries < TRIES; tries++) {
    claimed ||= await tryToLock();
    if (claimed) return;
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  throw new StorageError('otherTab');
}
