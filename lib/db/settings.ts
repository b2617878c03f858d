import type { Transaction } from '../garden';
import { OFFERS, type Offer } from '../rules/choices';
import type { GardenState } from '../rules/garden-state';
import type { Settings } from '../rules/model';
import type { Writer } from './writer';

type Changes = Partial<Settings & Pick<GardenState, 'awaitsPermission'>>;

export async function writeSettings(writer: Writer, changes: Changes): Promise<void> {
  // Setting the switch, either way, answers the warning about permission.
  const answered = changes.remindersEnabled !== undefined && { awaitsPermission: false };
  await writer.revise('settings', [{ id: 1 }], (rows) =>
    rows.map((row) => ({ ...row, ...answered, ...changes })),
  );
  // A grower who has found a switch is not offered it after turning it off again.
  await answerOffers(
    writer,
    OFFERS.filter((offer) => changes[offer]),
  );
}

/** As the grower changes them. An import, which keeps the file's values, does not pass here. */
export function applySettings({ writer, state, moment }: Transaction, changes: Changes): Promise<void> {
  const comesOn = OFFERS.some((name) => changes[name] && !state.settings[name]);
  return writeSettings(writer, { ...(comesOn && { remindingSince: moment.today }), ...changes });
}

/** Reminders that the grower wants are on for as long as the system permits them. */
export async function followPermission(transaction: Transaction, granted: boolean): Promise<void> {
  const { settings, awaitsPermission } = transaction.state;
  if (!settings.remindersEnabled && !awaitsPermission) return;
  await applySettings(transaction, { remindersEnabled: granted, awaitsPermission: !granted });
}

export async function answerOffers(writer: Writer, offers: Offer[]): Promise<void> {
  const rows = offers.map((offer) => ({ offer }));
  if (rows.length > 0) await writer.revise('answeredOffers', rows, () => rows);
}
