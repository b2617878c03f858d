import { applySettings, writeSettings } from '../db/settings';
import { replaceRecords } from '../db/whole-tables';
import type { Garden } from '../garden';
import { DEFAULT_SETTINGS } from '../rules/choices';
import type { Settings } from '../rules/model';
import { deleteUnusedPhotos } from './photos';
import { TEST_REMINDER_ID } from './reminders';

export function changeSettings(garden: Garden, changes: Partial<Settings>): Promise<void> {
  return garden.write((transaction) => applySettings(transaction, changes));
}

/** Keeps only the language. Rejects only if the records are still there. */
export async function deleteAllData(garden: Garden): Promise<void> {
  await garden.write(async ({ writer }) => {
    await replaceRecords(writer);
    await writeSettings(writer, DEFAULT_SETTINGS);
  });
  const removeTraces = [
    () => garden.eraseTraces(),
    () => garden.photos.clearSetAside(),
    () => deleteUnusedPhotos(garden),
    async () => garden.backupFiles.clearExports(),
    () => garden.reminders.dismiss(TEST_REMINDER_ID),
  ];
  await Promise.all(removeTraces.map((remove) => remove().catch(garden.logError)));
}
