import type { Settings } from '../model';
import { onlyRow, type Sql } from './database';

/** The settings that the Calendar offers once, each on a card. */
const OFFERS = ['remindersEnabled', 'followUps'] as const;

export type Offer = (typeof OFFERS)[number];

export async function readSettings(sql: Sql): Promise<Settings> {
  const row = await onlyRow<Settings>(
    sql,
    'SELECT remindersEnabled, reminderTime, followUps, pausedUntil, theme, language FROM settings',
  );
  return { ...row, remindersEnabled: Boolean(row.remindersEnabled), followUps: Boolean(row.followUps) };
}

export async function writeSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const values = Object.values(changes).map((value) => (typeof value === 'boolean' ? Number(value) : value));
  await sql.run(`UPDATE settings SET ${assignments.join()}`, values);
  // A grower who has found a switch is not offered it after turning it off again.
  for (const offer of OFFERS) if (changes[offer]) await markOfferAnswered(sql, offer);
}

export async function listAnsweredOffers(sql: Sql): Promise<Offer[]> {
  const rows = await sql.all<{ offer: Offer }>('SELECT offer FROM answeredOffers');
  return rows.map((row) => row.offer);
}

export function markOfferAnswered(sql: Sql, offer: Offer): Promise<void> {
  return sql.run('INSERT OR IGNORE INTO answeredOffers (offer) VALUES (?)', [offer]);
}
