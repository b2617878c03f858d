import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';

/** A day on the grower's calendar, `YYYY-MM-DD`. It has no zone, so travel never shifts it. */
export type LocalDate = string;
/** A time on the grower's clock, `HH:mm`. */
export type LocalTime = string;

export const FIRST_DATE = '1900-01-01';
const DATE_SHAPE = /^(19|[2-9]\d)\d\d-\d\d-\d\d$/;

export function dateParts(date: LocalDate): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

/** A carrier for date-fns: only its year, month and day mean anything. Noon keeps it clear of clock changes. */
export function toCalendarDate(date: LocalDate): Date {
  return new Date(...dateParts(date), 12);
}

function fromCalendarDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function isRealDate(text: string): boolean {
  return DATE_SHAPE.test(text) && isExists(...dateParts(text));
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return fromCalendarDate(addDaysToDate(toCalendarDate(date), days));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.UTC(...dateParts(to)) - Date.UTC(...dateParts(from))) / 86_400_000;
}

export function compareDates(first: LocalDate, second: LocalDate): number {
  return Number(first > second) - Number(first < second);
}

export function yearAfter(date: LocalDate): LocalDate {
  return fromCalendarDate(addMonths(toCalendarDate(date), 12));
}

export function latest(first: LocalDate, ...others: (LocalDate | null | undefined)[]): LocalDate {
  return others.reduce<LocalDate>((max, date) => (date && date > max ? date : max), first);
}

export function earliest(first: LocalDate, ...others: (LocalDate | null | undefined)[]): LocalDate {
  return others.reduce<LocalDate>((min, date) => (date && date < min ? date : min), first);
}

/** From 1 to 12. */
export function monthOf(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

/** The 1st of the month that holds `date`, or of one some months away. */
export function firstOfMonth(date: LocalDate, monthsAway = 0): LocalDate {
  return fromCalendarDate(addMonths(toCalendarDate(`${date.slice(0, 8)}01`), monthsAway));
}

/** The month that starts on `first` as weeks, with null outside the month. Sunday is weekday 0. */
export function monthWeeks(first: LocalDate, firstWeekday: number): (LocalDate | null)[][] {
  const start = toCalendarDate(first);
  const lead = (start.getDay() - firstWeekday + 7) % 7;
  const length = getDaysInMonth(start);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const offset = week * 7 + weekday - lead;
      return offset >= 0 && offset < length ? addDays(first, offset) : null;
    }),
  );
}
