// The steps that lift an older backup to the current format. No other code knows of older ones.
import type { ListName, UncheckedBackup } from './format';

const NEW_IN_VERSION_2: [ListName, string[]][] = [
  ['fertilizers', ['dosagePer']],
  ['feedingEvents', ['per']],
  ['schedules', ['cycleDays', 'dosageAmount', 'dosageUnit', 'dosagePer', 'plannedOn']],
];

/** Version 1 took fields of these names for unknown extras, so they must not gain a meaning now. */
function liftToVersion2(file: UncheckedBackup): void {
  for (const [table, columns] of NEW_IN_VERSION_2) {
    const nulls = Object.fromEntries(columns.map((column) => [column, null]));
    for (const row of file[table]) if (typeof row === 'object' && row !== null) Object.assign(row, nulls);
  }
}

/** The first takes version 1 to 2, and so on. */
const STEPS = [liftToVersion2];

/** In place, so that a large file is not held twice. */
export function upgradeBackup(file: UncheckedBackup): void {
  for (const lift of STEPS.slice(file.schemaVersion - 1)) lift(file);
}
