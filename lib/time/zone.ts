import type { LocalDate, LocalTime } from './dates';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

/** Converts between instants and what the grower's calendar and clock show. */
export interface Zone {
  name: string;
  wallClock(instant: number): WallClock;
  /** A time that the clocks skip moves forward by the gap. A repeated one is taken the first time. */
  instantOf(date: LocalDate, time: LocalTime): number;
}

/**
 * The named zone, or the device's zone at this moment.
 *
 * Hermes's `Date` keeps the zone that the process started in, while each new `Intl.DateTimeFormat` asks the
 * OS. The device's zone goes unnamed because Hermes has refused valid names, Asia/Kolkata among them.
 */
export function createZone(timeZone?: string): Zone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });

  function wallClock(instant: number): WallClock {
    const [month, day, year, hour, minute] = formatter.format(instant).split(/\D+/);
    // en-US writes the hour after midnight as 24.
    return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
  }

  function offsetAt(instant: number): number {
    return asIfUtc(wallClock(instant)) - instant;
  }

  function instantOf(date: LocalDate, time: LocalTime): number {
    const wall = asIfUtc({ date, time });
    const offsetBefore = offsetAt(wall - DAY);
    const offsetAfter = offsetAt(wall + DAY);
    const fits = (offset: number): boolean => offsetAt(wall - offset) === offset;
    const changed = offsetBefore !== offsetAfter && !fits(offsetBefore) && fits(offsetAfter);
    return wall - (changed ? offsetAfter : offsetBefore);
  }

  return { name: formatter.resolvedOptions().timeZone, wallClock, instantOf };
}

function asIfUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}
