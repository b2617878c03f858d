// What groups and fertilizers have in common: a unique name, which history keeps after they are deleted.
import { nameKey } from '../names';
import { onlyRow, type Sql } from './database';
import { saveRecord, type Row } from './bulk-statements';

const USES = {
  groups: { history: 'eventGroups', idColumn: 'groupId', nameColumn: 'groupName' },
  fertilizers: { history: 'feedingEvents', idColumn: 'fertilizerId', nameColumn: 'fertilizerName' },
};

export type NamedTable = keyof typeof USES;

export interface DeletionImpact {
  feedings: number;
  reminders: number;
}

export function withNameKey<Record extends { name: string }>(record: Record): Record & { nameKey: string } {
  return { ...record, nameKey: nameKey(record.name) };
}

/** Saves the record, unless another has its name. Says whether it did. */
export async function saveIfNameIsFree(
  sql: Sql,
  table: NamedTable,
  record: Row & { id: string; name: string },
  at: string,
): Promise<boolean> {
  const row = withNameKey(record);
  // Asked beforehand, because the browser's SQLite does not say which constraint failed.
  const rivals = await sql.all(`SELECT id FROM ${table} WHERE nameKey = ? AND id <> ?`, [
    row.nameKey,
    row.id,
  ]);
  if (rivals.length > 0) return false;
  await saveRecord(sql, table, row, at);
  return true;
}

export function readDeletionImpact(sql: Sql, table: NamedTable, id: string): Promise<DeletionImpact> {
  const { history, idColumn } = USES[table];
  return onlyRow(
    sql,
    `SELECT (SELECT count(*) FROM ${history} WHERE ${idColumn} = ?) AS feedings,
       (SELECT count(*) FROM schedules WHERE ${idColumn} = ? AND enabled AND nextDueDate NOT NULL) AS reminders`,
    [id, id],
  );
}

/** History keeps the name that it last showed. Foreign keys unlink it and remove the schedules. */
export async function deleteNamed(sql: Sql, table: NamedTable, id: string): Promise<void> {
  const { history, idColumn, nameColumn } = USES[table];
  await sql.run(
    `UPDATE ${history} SET ${nameColumn} = (SELECT name FROM ${table} WHERE id = ?) WHERE ${idColumn} = ?`,
    [id, id],
  );
  await sql.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
