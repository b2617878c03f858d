import { StorageError } from '@/lib/db/faults';

/** Long enough for a tab that is closing or reloading to let go. */
const WAIT_MS = 1000;

let claimed = false;

/** Only one tab can hold the database file. This tells that case from a real fault. */
export async function claimStorage(): Promise<void> {
  if (claimed) return;
  const signal = AbortSignal.timeout(WAIT_MS);
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('garden-storage', { signal }, () => {
        resolve();
        // Never settles, so the lock lasts as long as the tab.
        return new Promise(() => undefined);
      })
      .catch((error: unknown) => reject(signal.aborted ? new StorageError('otherTab') : error));
  });
  claimed = true;
}
