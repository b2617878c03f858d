// Reads of past feedings. Names are the live ones while their records exist, and the snapshots afterwards.
import type { FedGroup, Feeding, FeedingWithGroups } from '../rules/model';
import { compareNames } from '../text/names';
import { firstOfMonth, type LocalDate, type LocalTime } from '../time/dates';
import type { Reader } from './database';
import { storedColumns } from './tables';

const LIVE_NAME =
  'coalesce((SELECT name FROM fertilizers WHERE id = event.fertilizerId), event.fertilizerName)';
const FEEDING_COLUMNS = storedColumns('feedingEvents')
  .map((column) => `${column === 'fertilizerName' ? LIVE_NAME : `event.${column}`} AS ${column}`)
  .join();

const HISTORY_PAGE_SIZE = 20;

export interface HistoryCursor {
  date: LocalDate;
  time: LocalTime;
  position: number;
}

export interface HistoryPage {
  feedings: Feeding[];
  next: HistoryCursor | null;
}

/** What a group has had of one fertilizer, apart from the feeding in the sheet. */
export interface OtherFeedings {
  groupId: string;
  lastFedDate: LocalDate | null;
  countOnDate: number;
}

export const NEWEST: HistoryCursor = { date: '9999-99-99', time: '', position: 0 };

export async function countFeedingsByDay(
  reader: Reader,
  month: LocalDate,
): Promise<Record<LocalDate, number>> {
  const days = await reader.all<{ date: LocalDate; count: number }>(
    'SELECT date, count(*) AS count FROM feedingEvents WHERE date >= ? AND date < ? GROUP BY date',
    [month, firstOfMonth(month, 1)],
  );
  return Object.fromEntries(days.map(({ date, count }) => [date, count]));
}

export async function hasFeeding(reader: Reader, id: string): Promise<boolean> {
  return (await reader.all('SELECT 1 FROM feedingEvents WHERE id = ?', [id])).length > 0;
}

function deletedLast(first: FedGroup, second: FedGroup): number {
  return (
    Number(first.groupId === null) - Number(second.groupId === null) ||
    compareNames(first.groupName, second.groupName)
  );
}

export async function listFeedingsOn(reader: Reader, date: LocalDate): Promise<FeedingWithGroups[]> {
  const feedings = await reader.all<Feeding & { groups: string }>(
    `SELECT ${FEEDING_COLUMNS},
       (SELECT json_group_array(json_object('groupId', groupId, 'groupName', coalesce(name, groupName)))
        FROM eventGroups LEFT JOIN groups ON groups.id = groupId WHERE eventId = event.id) AS groups
     FROM feedingEvents event WHERE date = ? ORDER BY time, rowid`,
    [date],
  );
  return feedings.map((feeding) => ({
    ...feeding,
    groups: (JSON.parse(feeding.groups) as FedGroup[]).sort(deletedLast),
  }));
}

/** The group's feedings that come before the cursor, newest first. */
export async function readGroupHistory(
  reader: Reader,
  groupId: string,
  before: HistoryCursor,
): Promise<HistoryPage> {
  const feedings = await reader.all<Feeding & HistoryCursor>(
    `SELECT ${FEEDING_COLUMNS}, fed.rowid AS position
     FROM eventGroups fed JOIN feedingEvents event ON event.id = fed.eventId
     WHERE fed.groupId = ? AND (fed.date, fed.time, fed.rowid) < (?, ?, ?)
     ORDER BY fed.date DESC, fed.time DESC, fed.rowid DESC LIMIT ?`,
    [groupId, before.date, before.time, before.position, HISTORY_PAGE_SIZE],
  );
  return { feedings, next: feedings[HISTORY_PAGE_SIZE - 1] ?? null };
}

export function listOtherFeedings(
  reader: Reader,
  { id, fertilizerId, date }: Pick<Feeding, 'id' | 'fertilizerId' | 'date'>,
): Promise<OtherFeedings[]> {
  const ofPair =
    'FROM eventGroups WHERE fertilizerId = schedules.fertilizerId AND groupId = schedules.groupId AND eventId <> ?';
  return reader.all(
    `SELECT groupId, (SELECT date ${ofPair} ORDER BY date DESC LIMIT 1) AS lastFedDate,
       (SELECT count(*) ${ofPair} AND date = ?) AS countOnDate
     FROM schedules WHERE fertilizerId = ?`,
    [id, id, date, fertilizerId],
  );
}
