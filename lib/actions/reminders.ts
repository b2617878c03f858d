import { answerOffers, applySettings } from '../db/settings';
import type { Garden } from '../garden';
import type { Offer } from '../rules/choices';
import { TRANSLATIONS } from '../text/i18n';

export const TEST_REMINDER_ID = 'test';

/**
 * Asks for permission where needed, and says whether reminders are now on. `followUps` is the answer to the
 * Calendar's offer. It is kept even without permission, for when the grower grants that in the system's settings.
 */
export async function turnRemindersOn(garden: Garden, followUps?: boolean): Promise<boolean> {
  const granted = (await garden.reminders.requestPermission()) === 'granted';
  await garden.write(async (transaction) => {
    const answer = followUps !== undefined && { followUps };
    await applySettings(transaction, { remindersEnabled: granted, awaitsPermission: !granted, ...answer });
    await answerOffers(transaction.writer, answer ? ['remindersEnabled', 'followUps'] : ['remindersEnabled']);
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

export function declineOffer(garden: Garden, offer: Offer): Promise<void> {
  return garden.write(({ writer }) => answerOffers(writer, [offer]));
}
