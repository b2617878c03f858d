import type { FertilizerForm } from '../forms/forms';
import type { Garden } from '../garden';
import type { Fertilizer } from '../rules/model';
import type { Device } from '../services';

/**
 * Deletes the photo files that no saved fertilizer shows, of those that `mayGo`. It never rejects: a file
 * that cannot go now is logged, and goes at the next start.
 */
export async function deleteUnusedPhotos(
  garden: Garden,
  mayGo: (name: string) => boolean = () => true,
): Promise<void> {
  try {
    const files = await garden.photos.list();
    const inUse = new Set((await garden.state()).fertilizers.map(({ photoUri }) => photoUri));
    for (const name of files) if (!inUse.has(name) && mayGo(name)) await garden.photos.remove(name);
  } catch (error) {
    garden.logError(error);
  }
}

/** Fetches those of the fertilizers' photos that were set aside with a damaged database. */
export async function bringBackPhotos({ photos }: Device, fertilizers: Fertilizer[]): Promise<void> {
  const wanted = new Set(fertilizers.map(({ photoUri }) => photoUri));
  for (const name of await photos.list()) wanted.delete(name);
  for (const name of await photos.listSetAside()) if (wanted.has(name)) await photos.bringBack(name);
}

export interface InterruptedEditor {
  fertilizer?: Fertilizer;
  recovered: FertilizerForm;
}

/** Clears up after the last run, and gives back an editor that Android killed behind the camera. */
export async function recoverFromLastRun(garden: Garden): Promise<InterruptedEditor | null> {
  const recovered = await garden.photos.recover?.();
  const { fertilizers } = await garden.state();
  const files = new Set([null, ...(await garden.photos.list())]);
  // A garbled file name passes every check, and makes its photo look like a stray.
  if (fertilizers.every(({ photoUri }) => files.has(photoUri))) {
    await deleteUnusedPhotos(garden, (name) => name !== recovered?.photoUri);
  }
  return recovered ? { fertilizer: fertilizers.find(({ id }) => id === recovered.id), recovered } : null;
}
