// What groups and fertilizers have in common: history keeps their names after they are deleted.
import { onlyRow, type Reader } from './database';
import type { Writer } from './writer';

const USES = {
  groups: { history: 'eventGroups', idColumn: 'groupId', nameColumn: 'groupName' },
  fertilizers: { history: 'feedingEvents', idColumn: 'fertilizerId', nameColumn: 'fertilizerName' },
};

export type NamedTable = keyof typeof USES;

interface DeletionImpact {
  feedings: number;
  reminders: number;
}

export function readDeletionImpact(reader: Reader, table: NamedTable, id: string): Promise<DeletionImpact> {
  const { history, idColumn } = USES[table];
  return onlyRow(
    reader,
    `SELECT (SELECT count(*) FROM ${history} WHERE ${idColumn} = ?) AS feedings,
       (SELECT count(*) FROM schedules WHERE ${idColumn} = ? AND enabled AND nextDueDate NOT NULL) AS reminders`,
    [id, id],
  );
}

/** History keeps the name that it last showed. Foreign keys unlink it and remove the schedules. */
export function deleteNamed(writer: Writer, table: NamedTable, id: string): Promise<void> {
  const { history, idColumn, nameColumn } = USES[table];
  return writer.unrecorded(async (sql) => {
    await sql.run(
      `UPDATE ${history} SET ${nameColumn} = (SELECT name FROM ${table} WHERE id = ?) WHERE ${idColumn} = ?`,
      [id, id],
    );
    await sql.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
  });
}
