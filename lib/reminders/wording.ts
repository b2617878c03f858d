import type { DuePair } from '../rules/due-pairs';
import type { Settings } from '../rules/model';
import type { Round } from '../rules/rounds';
import { formatMix, joinFacts, nameFirst } from '../text/format';
import { TRANSLATIONS } from '../text/i18n';
import { daysBetween, type LocalDate } from '../time/dates';
import type { Message } from './reminders';

const ROUNDS_NAMED = 4;
const WAITING_NAMED = 2;

interface ReminderContent {
  date: LocalDate;
  /** The pairs that the title counts, and the rounds that they make. */
  pairs: DuePair[];
  rounds: Round[];
  /** Unfed pairs whose own reminder came earlier. */
  stillWaiting: DuePair[];
}

export function wordReminder(
  { date, pairs, rounds, stillWaiting }: ReminderContent,
  { language }: Settings,
): Omit<Message, 'id'> {
  const { t } = TRANSLATIONS[language];
  const namePair = (pair: DuePair): string =>
    t('common.pair', { group: pair.groupName, fertilizer: pair.fertilizerName });

  /** "Seaweed 5 ml per litre: Roses, Tulsi (3 days late)" */
  function sayWhatToMix(round: Round): string {
    const line = formatMix(t, round.fertilizerName, round.dose, round.pairs);
    const followedUp = round.pairs.find((pair) => pair.dueDate < date);
    if (!followedUp) return line;
    const late = t('due.late', { count: daysBetween(followedUp.dueDate, date) });
    const allAsLate = round.pairs.every((pair) => pair.dueDate === followedUp.dueDate);
    return `${line} (${allAsLate ? late : t('notification.someLate', { late })})`;
  }

  const unnamed = rounds.length - ROUNDS_NAMED;
  const lines = [
    joinFacts(
      ...rounds.slice(0, ROUNDS_NAMED).map(sayWhatToMix),
      unnamed > 0 && t('common.andMore', { rest: unnamed }),
    ),
  ];
  if (stillWaiting.length > 0) {
    lines.push(
      t('notification.stillWaiting', { pairs: nameFirst(t, stillWaiting, namePair, WAITING_NAMED) }),
    );
  }
  return {
    title: t('notification.title', { pairs: nameFirst(t, pairs, namePair, 1) }),
    body: lines.join('\n'),
  };
}
