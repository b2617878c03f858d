// When the Calendar suggests an export, since a lost phone loses everything else.
import type { GardenState } from '../rules/garden-state';
import type { Settings } from '../rules/model';
import type { Moment } from '../time/clock';
import { addDays, type LocalDate } from '../time/dates';

const FIRST_AFTER_DAYS = 30;
const AGAIN_AFTER_DAYS = 90;

/** After an export, an import or "Not now". */
export function nextSuggestion(today: LocalDate): Pick<Settings, 'suggestExportOn'> {
  return { suggestExportOn: addDays(today, AGAIN_AFTER_DAYS) };
}

export function suggestsExport({ settings, firstEnteredAt }: GardenState, { today, zone }: Moment): boolean {
  if (firstEnteredAt === null || today < (settings.suggestExportOn ?? today)) return false;
  return Date.parse(firstEnteredAt) < zone.instantOf(addDays(today, 1 - FIRST_AFTER_DAYS), '00:00');
}
