import type { Transaction } from '../garden';
import type { FedGroup, Feeding, FeedingWithGroups, Pair } from '../rules/model';
import { timestamp } from '../time/clock';
import { refreshLastFed } from './schedules';
import type { StoredRow } from './tables';
import { stamped } from './writer';

export function eventGroupRow(
  { id, fertilizerId, date, time }: Feeding,
  group: FedGroup,
): StoredRow<'eventGroups'> {
  return { eventId: id, groupId: group.groupId, groupName: group.groupName, fertilizerId, date, time };
}

/** Replaces a feeding's groups, and refreshes the pairs that it fed before and feeds now. */
async function replaceGroups(
  transaction: Transaction,
  eventId: string,
  rows: StoredRow<'eventGroups'>[],
): Promise<boolean> {
  const pairs: Pair[] = [];
  const changed = await transaction.writer.revise('eventGroups', [{ eventId }], (stored) => {
    for (const { groupId, fertilizerId } of [...stored, ...rows]) {
      if (groupId !== null && fertilizerId !== null) pairs.push({ groupId, fertilizerId });
    }
    // History shows live names, so a rename since is no reason to write.
    const names = new Map(stored.map(({ groupId, groupName }) => [groupId, groupName]));
    return rows.map((row) => ({
      ...row,
      groupName: (row.groupId && names.get(row.groupId)) ?? row.groupName,
    }));
  });
  if (changed) await refreshLastFed(transaction, pairs);
  return changed;
}

export async function writeFeeding(
  transaction: Transaction,
  { groups, ...feeding }: FeedingWithGroups,
): Promise<void> {
  const { writer, moment } = transaction;
  const at = timestamp(moment);
  const changed = await writer.revise('feedingEvents', [feeding], ([stored]) => {
    const { fertilizerName } = stored?.fertilizerId === feeding.fertilizerId ? stored : feeding;
    return [stamped({ ...feeding, fertilizerName }, stored, at)];
  });
  const rows = groups.map((group) => eventGroupRow(feeding, group));
  if ((await replaceGroups(transaction, feeding.id, rows)) && !changed) {
    await writer.revise('feedingEvents', [feeding], (stored) =>
      stored.map((row) => ({ ...row, updatedAt: at })),
    );
  }
}

export async function removeFeeding(transaction: Transaction, id: string): Promise<void> {
  // Not left to the cascade, of which Undo would have no record.
  await replaceGroups(transaction, id, []);
  await transaction.writer.revise('feedingEvents', [{ id }], () => []);
}
