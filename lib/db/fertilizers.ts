import type { Fertilizer } from '../model';
import type { Sql } from './database';

const COLUMNS = 'id, name, type, dosageAmount, dosageUnit, cycleDays, photoUri, notes';

export function listFertilizers(sql: Sql): Promise<Fertilizer[]> {
  return sql.all(`SELECT ${COLUMNS} FROM fertilizers ORDER BY nameKey`);
}

export async function findFertilizer(sql: Sql, id: string | null): Promise<Fertilizer | null> {
  const [fertilizer] = await sql.all<Fertilizer>(`SELECT ${COLUMNS} FROM fertilizers WHERE id = ?`, [id]);
  return fertilizer ?? null;
}
