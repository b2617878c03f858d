import { updatePairs } from '../db/schedules';
import { markOfferAnswered, readSettings, writeSettings, type Offer } from '../db/settings';
import type { Garden } from '../garden';
import { TRANSLATIONS } from '../i18n';
import type { LocalDate, Pair } from '../model';

export const TEST_REMINDER_ID = 'test';

/** Asks for permission where needed, and says whether reminders are now on. */
export async function turnRemindersOn(garden: Garden): Promise<boolean> {
  if ((await garden.reminders.requestPermission()) === 'denied') {
    await garden.rebuildReminders();
    return false;
  }
  await garden.write((sql) => writeSettings(sql, { remindersEnabled: true }));
  return true;
}

/** Asks for permission where needed, and says whether the test was sent. */
export async function sendTestReminder(garden: Garden): Promise<boolean> {
  const granted = (await garden.reminders.requestPermission()) === 'granted';
  await garden.rebuildReminders();
  if (!granted) return false;
  const { t } = TRANSLATIONS[(await garden.read(readSettings)).language];
  await garden.reminders.showNow(TEST_REMINDER_ID, {
    title: t('notification.testTitle'),
    body: t('notification.testBody'),
  });
  return true;
}

/** Null puts the reminder back on the due date. */
export function remindLater(
  garden: Garden,
  { groupId, fertilizerId }: Pair,
  remindOn: LocalDate | null,
): Promise<void> {
  return garden.write((sql) => updatePairs(sql, [{ groupId, fertilizerId, remindOn }]));
}

export function togglePair(garden: Garden, { groupId, fertilizerId }: Pair, enabled: boolean): Promise<void> {
  // A rebuild sees only pairs that are on, so the id is cleared here.
  return garden.write((sql) => updatePairs(sql, [{ groupId, fertilizerId, enabled, notificationId: null }]));
}

export function declineOffer(garden: Garden, offer: Offer): Promise<void> {
  return garden.write((sql) => markOfferAnswered(sql, offer));
}
