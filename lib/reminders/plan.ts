import type { Moment } from '../clock';
import { formatDose } from '../format';
import { TRANSLATIONS, type Translate } from '../i18n';
import type { DuePair, Settings } from '../model';
import { pairsByDate } from './days';
import { reminderId, type NotificationText, type Reminder } from './reminders';

/** iOS keeps 64 pending notifications at most. */
const MAX_NOTIFICATIONS = 50;
const PAIRS_NAMED_IN_BODY = 3;

export interface PlannedReminder extends Reminder {
  pairs: DuePair[];
}

/** What should be pending at `moment`, nearest first. `pairs` come in the order of `listDuePairs`. */
export function planReminders(pairs: DuePair[], settings: Settings, moment: Moment): PlannedReminder[] {
  if (!settings.remindersEnabled) return [];
  const { t } = TRANSLATIONS[settings.language];
  const days = [...pairsByDate(pairs, settings, moment.today)].sort(([a], [b]) => (a < b ? -1 : 1));

  const plan: PlannedReminder[] = [];
  for (const [date, covered] of days) {
    if (plan.length === MAX_NOTIFICATIONS) break;
    const fireAt = moment.zone.instantOf(date, settings.reminderTime);
    if (fireAt <= moment.now) continue;
    // Read back from the instant, because a daylight-saving gap moves the time.
    const firesOn = moment.zone.wallClock(fireAt);
    plan.push({ id: reminderId(date), fireAt, ...firesOn, ...describe(t, covered), pairs: covered });
  }
  return plan;
}

function describe(t: Translate, pairs: DuePair[]): NotificationText {
  const [lead, ...others] = pairs as [DuePair, ...DuePair[]];
  const title = t('notification.title', { pairs: nameFirst(t, pairs, 1) });
  if (others.length > 0) {
    return { title, body: t('notification.also', { pairs: nameFirst(t, others, PAIRS_NAMED_IN_BODY) }) };
  }
  const dose = formatDose(t, lead.dosageAmount, lead.dosageUnit);
  return { title, body: dose === '' ? t('notification.noDose') : t('notification.dose', { dose }) };
}

/** "Roses – Liquid feed, +2 more" */
function nameFirst(t: Translate, pairs: DuePair[], limit: number): string {
  const named = pairs
    .slice(0, limit)
    .map((pair) => t('common.pair', { group: pair.groupName, fertilizer: pair.fertilizerName }));
  const rest = pairs.length - named.length;
  return (rest > 0 ? [...named, t('notification.more', { rest })] : named).join(', ');
}
