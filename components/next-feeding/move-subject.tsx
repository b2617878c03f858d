import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useWholeState } from '@/hooks/garden-state';
import { useToday } from '@/hooks/stores/now';
import type { Form } from '@/hooks/use-form';
import { pairsIn, type NextFeedingForm } from '@/lib/forms/next-feeding';
import { dueOn, timingOf } from '@/lib/rules/due-date';
import { needsOf } from '@/lib/rules/schedule';
import { formatDose, formatDueDate, joinFacts } from '@/lib/text/format';
import { earliest } from '@/lib/time/dates';

import { GroupPicker } from '../forms/group-picker';
import { Checkbox } from '../ui/checkbox';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

/** The round or the pair that the sheet was opened for, and who is to move. */
export function MoveSubject({
  form: { values, original, problem, change },
}: {
  form: Form<NextFeedingForm>;
}): ReactElement | null {
  const { t, dates } = useLocale();
  const state = useWholeState();
  const today = useToday();
  const pairs = pairsIn(original, state);
  if (!pairs[0]) return null;
  const { group, fertilizer, schedule } = pairs[0];
  const [first, ...others] = pairs.flatMap((rows) =>
    rows.schedule.enabled ? (dueOn(timingOf(rows, state.settings), today)?.dueDate ?? []) : [],
  );
  const count = values.otherRounds.length;

  return (
    <>
      <Column gap="none">
        <Text variant="strong">
          {joinFacts(fertilizer.name, formatDose(t, needsOf(fertilizer, schedule).dose))}
        </Text>
        <Text variant="detail" tone="inkMuted">
          {joinFacts(
            pairs.length === 1 && group.name,
            first !== undefined && formatDueDate(t, dates, earliest(first, ...others), today),
          )}
        </Text>
      </Column>
      {pairs.length > 1 && (
        <GroupPicker
          closed
          groups={pairs.map((rows) => rows.group)}
          value={values.groupIds}
          original={original.groupIds}
          problem={problem('groupIds')}
          onChange={change}
        />
      )}
      {count > 0 && (
        <Checkbox
          label={t('next.wholeDay', { count })}
          checked={values.wholeDay}
          onChange={(wholeDay) => change({ wholeDay })}
          testID="later-whole-day"
        />
      )}
    </>
  );
}
