import { addDays, isRealDate, monthWeeks } from './dates';
import { createZone } from './zone';

const instant = (zone, date, time) => new Date(createZone(zone).instantOf(date, time)).toISOString();

test('at 05:00 in India it is already today', () => {
  expect(createZone('Asia/Kolkata').wallClock(Date.parse('2026-03-09T23:30Z'))).toEqual({
    date: '2026-03-10',
    time: '05:00',
  });
});

test('the first hour of the day is 00', () => {
  expect(createZone('Asia/Kolkata').wallClock(Date.parse('2026-03-09T18:35Z'))).toEqual({
    date: '2026-03-10',
    time: '00:05',
  });
});

test.each([
  ['America/New_York', '2026-03-08', '02:30', '2026-03-08T07:30:00.000Z'],
  ['Australia/Lord_Howe', '2026-10-04', '02:15', '2026-10-03T15:45:00.000Z'],
  ['America/Santiago', '2026-09-06', '00:00', '2026-09-06T04:00:00.000Z'],
])('a time in the gap of %s moves forward by the gap', (zone, date, time, expected) => {
  expect(instant(zone, date, time)).toBe(expected);
});

test('a repeated time is taken the first time, and the rest of that day uses the new offset', () => {
  expect(instant('America/New_York', '2026-11-01', '01:30')).toBe('2026-11-01T05:30:00.000Z');
  expect(instant('America/New_York', '2026-11-01', '08:00')).toBe('2026-11-01T13:00:00.000Z');
  expect(instant('Pacific/Auckland', '2026-04-05', '02:30')).toBe('2026-04-04T13:30:00.000Z');
});

test('calendar dates', () => {
  expect(addDays('2028-02-15', 14)).toBe('2028-02-29');
  expect(addDays('2026-12-25', 14)).toBe('2027-01-08');
  expect(['2026-02-30', '2026-13-01', '2026-3-1', '0026-03-01', '2028-02-29'].filter(isRealDate)).toEqual([
    '2028-02-29',
  ]);
  expect(monthWeeks('2026-02-01', 0)).toHaveLength(4);
  expect(monthWeeks('2026-02-01', 1)[0]).toEqual([...Array(6).fill(null), '2026-02-01']);
  expect(monthWeeks('2026-02-01', 6)[0].slice(0, 2)).toEqual([null, '2026-02-01']);
  expect(monthWeeks('2026-08-01', 0).map((week) => week[0])).toEqual([
    null,
    ...['02', '09', '16', '23', '30'].map((day) => `2026-08-${day}`),
  ]);
});
