import type { Offer, Settings } from '../model';
import type { Writer } from './writer';

export async function writeSettings(writer: Writer, changes: Partial<Settings>): Promise<void> {
  await writer.revise('settings', [{ id: 1 }], (rows) => rows.map((row) => ({ ...row, ...changes })));
  // A grower who has found a switch is not offered it after turning it off again.
  const found = (['remindersEnabled', 'followUps'] as const).filter((offer) => changes[offer]);
  if (found.length > 0) await setOffersAnswered(writer, found, true);
}

export async function setOffersAnswered(writer: Writer, offers: Offer[], answered: boolean): Promise<void> {
  const rows = offers.map((offer) => ({ offer }));
  await writer.revise('answeredOffers', rows, () => (answered ? rows : []));
}
