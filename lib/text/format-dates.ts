import type { Day, Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';

import { MONTHS, type Language } from '../rules/choices';
import { dateParts, daysBetween, toCalendarDate, type LocalDate, type LocalTime } from '../time/dates';
import type { Translate } from './i18n';

/** How the phone is set to show weeks and hours. */
export interface Conventions {
  /** Sunday is 0. */
  firstWeekday: number;
  uses24Hours: boolean;
}

export interface DateFormats {
  /** "4 March 2026" */
  full(date: LocalDate): string;
  /** "March 2026" */
  month(date: LocalDate): string;
  /** "Mar", for 3 */
  monthName(month: number): string;
  /** "March to June, September" */
  months(months: number[]): string;
  weekday(date: LocalDate): string;
  /** "24 Mar", with the year unless it is this one. */
  short(date: LocalDate): string;
  /** "Tue 24 Mar" */
  withWeekday(date: LocalDate): string;
  /** "Today", "Tomorrow" or "Thu 12 Mar" */
  near(date: LocalDate): string;
  /** "7:45 am" or "07:45" */
  time(time: LocalTime): string;
  /** "around 8 am" */
  around(time: LocalTime): string;
  /** "Thu 12 Mar, around 8 am" */
  when(reminder: { date: LocalDate; time: LocalTime }): string;
}

const NAMES = { en: enUS.localize, hi: hi.localize };

/** Hindi names the part of the day where English has am and pm. */
function partOfDay(hour: number): 'smallHours' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 12) return hour < 4 ? 'smallHours' : 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

export function createDateFormats(
  t: Translate,
  language: Language,
  uses24Hours: boolean,
  today: LocalDate,
): DateFormats {
  const names = NAMES[language];
  // Hindi's month names are short already, and their abbreviations are little used.
  const shortWidth = language === 'hi' ? 'wide' : 'abbreviated';
  const nameOf = (month: number, width: 'wide' | 'abbreviated' = 'wide'): string =>
    names.month((month - 1) as Month, { width });

  function months(chosen: number[]): string {
    const after = (month: number): number => (month % MONTHS.length) + 1;
    const endOfRun = (month: number): number =>
      chosen.includes(after(month)) ? endOfRun(after(month)) : month;
    return chosen
      .filter((month) => !chosen.some((other) => after(other) === month))
      .map((first) => [nameOf(first), nameOf(endOfRun(first))])
      .map(([from, to]) => (from === to ? from : t('months.run', { from, to })))
      .join(', ');
  }

  function dayAndMonth(
    date: LocalDate,
    width: 'wide' | 'abbreviated',
  ): [day: number, month: string, year: number] {
    const [year, month, day] = dateParts(date);
    return [day, nameOf(month + 1, width), year];
  }

  function short(date: LocalDate): string {
    const parts = dayAndMonth(date, shortWidth);
    return parts.slice(0, parts[2] === dateParts(today)[0] ? 2 : 3).join(' ');
  }

  function clock(time: LocalTime, wording: 'at' | 'around'): string {
    if (uses24Hours) return wording === 'at' ? time : t('time.around24', { time });
    const hour = Number(time.slice(0, 2));
    const minutes = wording === 'around' && time.endsWith(':00') ? '' : time.slice(2);
    return t(`time.${wording}`, { time: `${hour % 12 || 12}${minutes}`, part: t(`time.${partOfDay(hour)}`) });
  }

  const weekday = (date: LocalDate): string =>
    names.day(toCalendarDate(date).getDay() as Day, { width: 'abbreviated' });
  const withWeekday = (date: LocalDate): string => `${weekday(date)} ${short(date)}`;

  function near(date: LocalDate): string {
    if (date === today) return t('calendar.today');
    return daysBetween(today, date) === 1 ? t('calendar.tomorrow') : withWeekday(date);
  }

  return {
    short,
    weekday,
    withWeekday,
    near,
    months,
    monthName: (month) => nameOf(month, shortWidth),
    full: (date) => dayAndMonth(date, 'wide').join(' '),
    month: (date) => dayAndMonth(date, 'wide').slice(1).join(' '),
    time: (time) => clock(time, 'at'),
    around: (time) => clock(time, 'around'),
    when: ({ date, time }) => `${near(date)}, ${clock(time, 'around')}`,
  };
}
