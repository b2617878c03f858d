import type { GardenState } from '../rules/garden-state';
import { remindedOn } from './days';
import { digestOf } from './digest';
import { dateOfReminder, type Delivered } from './reminders';

/** The ids of all but the newest reminder in the tray, and its id too once its pairs or doses have changed. */
export function outdatedInTray(delivered: Delivered[], state: GardenState): string[] {
  const digests = new Map(delivered.map(({ id, digest }) => [id, digest]));
  const ids = [...digests.keys()].filter((id) => dateOfReminder(id) !== null).sort();
  return ids.filter(
    (id) =>
      id !== ids.at(-1) || digests.get(id) !== digestOf(remindedOn(state, dateOfReminder(id) ?? '').pairs),
  );
}
