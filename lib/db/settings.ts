import type { Transaction } from '../garden';
import type { Offer, Settings } from '../model';
import type { Writer } from './writer';

const SWITCHES = ['remindersEnabled', 'followUps'] as const;

export async function writeSettings(writer: Writer, changes: Partial<Settings>): Promise<void> {
  await writer.revise('settings', [{ id: 1 }], (rows) => rows.map((row) => ({ ...row, ...changes })));
  // A grower who has found a switch is not offered it after turning it off again.
  const found = SWITCHES.filter((offer) => changes[offer]);
  if (found.length > 0) await setOffersAnswered(writer, found, true);
}

/** As the grower changes them. An import, which keeps the file's values, does not pass here. */
export function applySettings(
  { writer, state, moment }: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const comesOn = SWITCHES.some((name) => changes[name] && !state.settings[name]);
  return writeSettings(writer, { ...(comesOn && { remindingSince: moment.today }), ...changes });
}

export async function setOffersAnswered(writer: Writer, offers: Offer[], answered: boolean): Promise<void> {
  const rows = offers.map((offer) => ({ offer }));
  await writer.revise('answeredOffers', rows, () => (answered ? rows : []));
}
