// The checks that a file passes before anything is done on its word. Each throws where it finds damage.
import * as v from 'valibot';

import * as fields from '../forms/field-rules';
import type { GardenState } from '../rules/garden-state';
import { nameKey } from '../text/names';
import type { Reader } from './database';
import { StorageError } from './faults';
import { MIGRATIONS } from './migrations';
import { readState } from './state';
import { TABLE_NAMES, TABLES, type TableName } from './tables';

/** The tables that do not grow with the years. */
const STATE_TABLES: TableName[] = ['groups', 'fertilizers', 'schedules', 'settings', 'answeredOffers'];

export function requireSound(sound: boolean): void {
  if (!sound) throw new StorageError('damaged');
}

const wordsOf = (source: string): string[] => source.split(/[ \n(),;]+/);

/**
 * A garbled column name still parses, and would fail later just as a mistake in the app's SQL does. Words are
 * compared and not whole definitions, because SQLite rewrites those when a table is altered.
 */
export function checkDefinitions(definitions: Partial<Record<string, string>>): void {
  const written = new Set(wordsOf(MIGRATIONS.join()));
  for (const table of TABLE_NAMES) {
    const definition = definitions[table];
    requireSound(definition !== undefined && wordsOf(definition).every((word) => written.has(word)));
  }
}

export function checkRows(table: TableName, rows: object[]): void {
  const rules = v.object(TABLES[table].columns);
  requireSound(rows.every((row) => v.is(rules, row)));
}

async function requireNoFinding(reader: Reader, sources: string[]): Promise<void> {
  const findings = await reader.all(
    `${sources.map((from) => `SELECT 1 FROM ${from}`).join(' UNION ALL ')} LIMIT 1`,
  );
  requireSound(findings.length === 0);
}

/** Unlike `quick_check`, this compares each row with its indexes, which is how a lost row shows. */
function integrityFindings(table?: TableName): string {
  return `pragma_integrity_check(${table ? `'${table}'` : ''}) WHERE integrity_check <> 'ok'`;
}

export function checkStateTables(reader: Reader): Promise<void> {
  return requireNoFinding(
    reader,
    STATE_TABLES.map((table) => integrityFindings(table)),
  );
}

/** The check at start. It leaves the history alone, so it takes no longer as the years pass. */
export async function readCheckedState(reader: Reader): Promise<GardenState> {
  await checkStateTables(reader);
  const state = await readState(reader, TABLE_NAMES, null);
  for (const table of ['groups', 'fertilizers', 'schedules'] as const) checkRows(table, state[table]);
  checkRows('settings', [state.settings]);
  const dates = [state.latestFeedingDate, ...state.lastFedDeletedFertilizer.values()];
  requireSound(v.is(v.array(v.nullable(fields.date)), dates));
  return state;
}

/** Every page, index and reference. SQLite knows nothing of the values, which `checkRows` takes. */
export function checkWholeFile(reader: Reader): Promise<void> {
  return requireNoFinding(reader, [integrityFindings(), 'pragma_foreign_key_check']);
}

/** The index guards only `nameKey`, so a garbled name can repeat another, which no import would take. */
export function checkNamesDiffer({ groups, fertilizers }: GardenState): void {
  for (const named of [groups, fertilizers]) {
    requireSound(new Set(named.map(({ name }) => nameKey(name))).size === named.length);
  }
}
