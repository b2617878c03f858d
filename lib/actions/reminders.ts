import { applySettings, setOffersAnswered } from '../db/settings';
import type { Garden } from '../garden';
import { TRANSLATIONS } from '../i18n';
import type { Offer } from '../model';

export const TEST_REMINDER_ID = 'test';

/**
 * Asks for permission where needed, and says whether reminders are now on. `followUps` is the answer to the
 * Calendar's offer. It is kept even without permission, for when the grower grants that in the system's settings.
 */
export async function turnRemindersOn(garden: Garden, followUps?: boolean): Promise<boolean> {
  const granted = (await garden.reminders.requestPermission()) === 'granted';
  await garden.write(async (transaction) => {
    const { writer } = transaction;
    await applySettings(transaction, {
      remindersEnabled: granted,
      ...(followUps !== undefined && { followUps }),
    });
    if (followUps !== undefined) await setOffersAnswered(writer, ['followUps'], true);
    // Whoever asks for reminders wants to hear that they are blocked.
    await setOffersAnswered(writer, ['unblock'], false);
  });
  // The refusal may have changed nothing stored, and the status must still learn of it.
  if (!granted) await garden.rebuildReminders();
  return granted;
}

/** Asks for permission where needed, and says whether the test was sent. */
export async function sendTestReminder(garden: Garden): Promise<boolean> {
  const granted = (await garden.reminders.requestPermission()) === 'granted';
  await garden.rebuildReminders();
  if (!granted) return false;
  const { t } = TRANSLATIONS[(await garden.state()).settings.language];
  await garden.reminders.showNow({
    id: TEST_REMINDER_ID,
    title: t('notification.testTitle'),
    body: t('notification.testBody'),
  });
  return true;
}

export function declineOffers(garden: Garden, ...offers: Offer[]): Promise<void> {
  return garden.write(({ writer }) => setOffersAnswered(writer, offers, true));
}
