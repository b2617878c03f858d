import type { Sql } from '../db/database';
import { eventGroupRow } from '../db/feedings';
import { withNameKey } from '../db/groups-and-fertilizers';
import { replaceRecords } from '../db/whole-tables';
import { insertRows, overwriting, type Row } from '../db/bulk-statements';
import { recomputePairs } from '../db/schedules';
import { writeSettings } from '../db/settings';
import type { Feeding, Pair } from '../model';
import type { Backup, ListName } from './format';
import { BATCH_SIZE, countListRows, trackProgress, type OnProgress } from './progress';

/** What of the backup's own phone holds on this one. */
export interface ThisPhone {
  photos: string[];
  permitsReminders: boolean;
}

/** Replaces everything with a checked backup. The caller supplies the transaction. */
export async function restoreBackup(
  sql: Sql,
  backup: Backup,
  phone: ThisPhone,
  onProgress: OnProgress,
): Promise<void> {
  const advance = trackProgress(countListRows(backup), onProgress);

  async function insert<Name extends ListName>(
    table: Name,
    toRow: (item: Backup[Name][number]) => Row,
    onConflict?: string,
  ): Promise<void> {
    for (let start = 0; start < backup[table].length; start += BATCH_SIZE) {
      const rows = backup[table].slice(start, start + BATCH_SIZE).map(toRow);
      await insertRows(sql, table, rows, onConflict);
      advance(rows.length);
    }
  }

  await replaceRecords(sql, async () => {
    await insert('groups', withNameKey);
    await insert('fertilizers', (fertilizer) =>
      withNameKey({
        ...fertilizer,
        photoUri: phone.photos.find((name) => name === fertilizer.photoUri) ?? null,
      }),
    );
    await insert('feedingEvents', (feeding) => feeding);
    const feedings = new Map(backup.feedingEvents.map((feeding) => [feeding.id, feeding]));
    await insert('eventGroups', (fed) => eventGroupRow(feedings.get(fed.eventId) as Feeding, fed));
  });

  // Dates come from the feedings. The grower's choices go on top, after the recomputation that would clear them.
  const pairsFed = await sql.all<Pair>(
    'SELECT DISTINCT fertilizerId, groupId FROM eventGroups WHERE fertilizerId NOT NULL AND groupId NOT NULL',
  );
  await recomputePairs(sql, pairsFed);
  await insert(
    'schedules',
    ({ groupId, fertilizerId, enabled, remindOn }) => ({ groupId, fertilizerId, enabled, remindOn }),
    overwriting(['enabled', 'remindOn'], 'groupId, fertilizerId'),
  );

  const { language, remindersEnabled, ...settings } = backup.settings;
  await writeSettings(sql, {
    ...settings,
    ...(language && { language }),
    remindersEnabled: remindersEnabled && phone.permitsReminders,
  });
}
