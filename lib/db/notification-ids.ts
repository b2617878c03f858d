import type { Schedule } from '../rules/model';
import { pairKey } from '../rules/schedule';
import type { Database } from './database';

/** Gives each schedule its id from `ids`, which is by `pairKey`, or else null. Only those that differ are written. */
export async function storeNotificationIds(
  database: Database,
  schedules: () => Schedule[],
  ids: Map<string, string>,
): Promise<void> {
  const idOf = (schedule: Schedule): string | null => ids.get(pairKey(schedule)) ?? null;
  const differs = (schedule: Schedule): boolean => schedule.notificationId !== idOf(schedule);
  if (!schedules().some(differs)) return;
  await database.transaction(
    async (sql) => {
      // Asked again, since a write may have come first.
      const stale = schedules().filter(differs);
      await sql.run(
        `UPDATE schedules SET notificationId = value ->> 2 FROM jsonb_each(?)
         WHERE groupId = value ->> 0 AND fertilizerId = value ->> 1`,
        [JSON.stringify(stale.map((schedule) => [schedule.groupId, schedule.fertilizerId, idOf(schedule)]))],
      );
      return stale;
    },
    // In place: no screen shows the id, and new rows would have every one of them drawn again.
    (stale) => stale.forEach((schedule) => (schedule.notificationId = idOf(schedule))),
  );
}
