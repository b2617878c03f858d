import type { FertilizerForm } from '../forms';
import type { Garden } from '../garden';
import type { Fertilizer } from '../model';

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

export interface InterruptedEditor {
  fertilizer?: Fertilizer;
  recovered: FertilizerForm;
}

/** Clears up after the last run, and gives back an editor that Android killed behind the camera. */
export async function recoverFromLastRun(garden: Garden): Promise<InterruptedEditor | null> {
  const recovered = await garden.photos.recover?.();
  await deleteUnusedPhotos(garden, (name) => name !== recovered?.photoUri);
  if (!recovered) return null;
  const { fertilizers } = await garden.state();
  return { fertilizer: fertilizers.find(({ id }) => id === recovered.id), recovered };
}
