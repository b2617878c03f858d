// The rules that span rows: unique ids and names, and references that lead somewhere.
import type { Problem } from '../forms/field-rules';
import { nameKey } from '../text/names';
import type { BackupLists, BadRow, ListName } from './format';

type Rule<Row> = [field: string, problem: Problem, isBroken: (row: Row) => boolean];

/** True from the second row on that has the same key within its scope. Null is no key. */
function repeats<Row>(
  keyOf: (row: Row) => string | null,
  scopeOf: (row: Row) => string = () => '',
): (row: Row) => boolean {
  const scopes = new Map<string, Set<string>>();
  return (row) => {
    const key = keyOf(row);
    const seen = scopes.get(scopeOf(row)) ?? new Set();
    scopes.set(scopeOf(row), seen);
    return key !== null && seen.size === seen.add(key).size;
  };
}

function uniqueId<Row extends { id: string }>(): Rule<Row> {
  return ['id', 'duplicateId', repeats((row) => row.id)];
}

function uniqueName<Row extends { name: string }>(problem: Problem): Rule<Row> {
  return ['name', problem, repeats((row) => nameKey(row.name))];
}

function refersTo<Field extends string>(
  field: Field,
  targets: { id: string }[],
): Rule<Record<Field, string | null>> {
  const ids = new Set<string | null>([null, ...targets.map(({ id }) => id)]);
  return [field, 'brokenReference', (row) => !ids.has(row[field])];
}

export function findBrokenReference(lists: BackupLists): BadRow | null {
  function check<Name extends ListName>(
    table: Name,
    rules: Rule<BackupLists[Name][number]>[],
  ): BadRow | null {
    for (const [field, problem, isBroken] of rules) {
      const index = lists[table].findIndex(isBroken);
      if (index !== -1) return { reason: 'badRow', table, row: index + 1, field, problem };
    }
    return null;
  }

  const knownGroup = refersTo('groupId', lists.groups);
  const knownFertilizer = refersTo('fertilizerId', lists.fertilizers);
  return (
    check('groups', [uniqueId(), uniqueName('duplicateGroup')]) ??
    check('fertilizers', [uniqueId(), uniqueName('duplicateFertilizer')]) ??
    check('feedingEvents', [uniqueId(), knownFertilizer]) ??
    check('eventGroups', [
      refersTo('eventId', lists.feedingEvents),
      knownGroup,
      [
        'groupId',
        'duplicateRow',
        repeats(
          (row) => row.groupId,
          (row) => row.eventId,
        ),
      ],
    ]) ??
    check('schedules', [
      knownGroup,
      knownFertilizer,
      [
        'fertilizerId',
        'duplicateRow',
        repeats(
          (row) => row.fertilizerId,
          (row) => row.groupId,
        ),
      ],
    ])
  );
}
