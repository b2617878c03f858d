import type { Group, LocalDate } from '../model';
import type { Sql } from './database';

const COLUMNS = 'id, name, color, plantCount, notes';

export interface GroupSummary extends Group {
  lastFedDate: LocalDate | null;
  nextDueDate: LocalDate | null;
}

export function listGroups(sql: Sql): Promise<Group[]> {
  return sql.all(`SELECT ${COLUMNS} FROM groups ORDER BY nameKey`);
}

export function listGroupSummaries(sql: Sql): Promise<GroupSummary[]> {
  // History is asked only about deleted fertilizers, which have no schedule. Asked about all, it would read a
  // different page of a large file for each group.
  return sql.all(
    `SELECT ${COLUMNS},
       (SELECT max(date) FROM (
          SELECT lastFedDate AS date FROM schedules WHERE groupId = groups.id
          UNION ALL SELECT max(date) FROM eventGroups WHERE fertilizerId IS NULL AND groupId = groups.id
        )) AS lastFedDate,
       (SELECT min(nextDueDate) FROM schedules WHERE groupId = groups.id AND enabled) AS nextDueDate
     FROM groups ORDER BY nameKey`,
  );
}

export async function findGroup(sql: Sql, id: string): Promise<Group | null> {
  const [group] = await sql.all<Group>(`SELECT ${COLUMNS} FROM groups WHERE id = ?`, [id]);
  return group ?? null;
}
