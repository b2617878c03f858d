import type { LocalDate, LocalTime } from './dates';
import { createZone, type Zone } from './zone';

/** One reading of the clock, so that a piece of work sees a single "now". */
export interface Moment {
  now: number;
  zone: Zone;
  today: LocalDate;
  time: LocalTime;
}

export type Clock = () => Moment;

export function momentAt(now: number, zone: Zone): Moment {
  const { date, time } = zone.wallClock(now);
  return { now, zone, today: date, time };
}

export const deviceClock: Clock = () => momentAt(Date.now(), createZone());

export function timestamp(moment: Moment): string {
  return new Date(moment.now).toISOString();
}
