import type { FedGroup, Feeding, FeedingWithGroups, Pair } from '../model';
import type { Sql } from './database';
import { insertRows, saveRecord, type Row } from './bulk-statements';
import { recomputePairs } from './schedules';

function readPairsFed(sql: Sql, eventId: string): Promise<Pair[]> {
  return sql.all(
    `SELECT groupId, fertilizerId FROM eventGroups
     WHERE eventId = ? AND groupId NOT NULL AND fertilizerId NOT NULL`,
    [eventId],
  );
}

export function eventGroupRow({ id, fertilizerId, date, time }: Feeding, group: FedGroup): Row {
  return { eventId: id, groupId: group.groupId, groupName: group.groupName, fertilizerId, date, time };
}

/** Creates or replaces the feeding, and recomputes the pairs that it fed before and feeds now. */
export async function writeFeeding(
  sql: Sql,
  { groups, ...feeding }: FeedingWithGroups,
  at: string,
): Promise<void> {
  const pairsBefore = await readPairsFed(sql, feeding.id);
  await saveRecord(sql, 'feedingEvents', feeding, at);
  await sql.run('DELETE FROM eventGroups WHERE eventId = ?', [feeding.id]);
  await insertRows(
    sql,
    'eventGroups',
    groups.map((group) => eventGroupRow(feeding, group)),
  );
  await recomputePairs(sql, [...pairsBefore, ...(await readPairsFed(sql, feeding.id))]);
}

export async function removeFeeding(sql: Sql, id: string): Promise<void> {
  const pairs = await readPairsFed(sql, id);
  await sql.run('DELETE FROM feedingEvents WHERE id = ?', [id]);
  await recomputePairs(sql, pairs);
}
