import type { ReactElement } from 'react';

import { useGardenState } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import type { Draft } from '@/hooks/stores/form';
import { useToday } from '@/hooks/stores/now';
import { closeSheet } from '@/hooks/stores/sheet';
import { useForm } from '@/hooks/use-form';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { earliestPlanDate, planFeeding, plannedSchedules, type PlanForm } from '@/lib/actions/schedules';
import { chosenFertilizer } from '@/lib/feeding-draft';
import { joinFacts } from '@/lib/format';
import { chosenGroups } from '@/lib/targets';

import { FormSheet } from '../forms/form-sheet';
import { FutureDateField } from '../forms/future-date-field';
import { Remark } from '../forms/remark';
import { TargetFields } from '../forms/target-fields';
import { Text } from '../ui/text';

export function PlanSheet({ draft }: { draft: Draft<PlanForm> }): ReactElement {
  const { t, dates } = useLocale();
  const state = useGardenState();
  const today = useToday();
  const toasts = useResultToasts();
  const form = useForm(draft, planFeeding, (replaced, { plannedOn }) => {
    closeSheet();
    toasts.undoable(t('plan.saved', { date: dates.short(plannedOn ?? today) }), replaced);
  });
  const { values, problems, change, submit } = form;
  const schedules = plannedSchedules(values, state);
  const alreadyDue = schedules.flatMap(({ groupId, nextDueDate }) =>
    nextDueDate && nextDueDate !== values.plannedOn ? groupId : [],
  );
  const summary = joinFacts(
    chosenFertilizer(values, state)?.name ?? null,
    t('count.groups', { count: schedules.length }),
    values.plannedOn && dates.withWeekday(values.plannedOn),
  );

  return (
    <FormSheet
      title={t('plan.title')}
      draft={draft}
      foot={
        <>
          <Remark wording="replacesDueDate" groups={chosenGroups(alreadyDue, state.groups)} />
          <Text variant="strongDetail">{summary}</Text>
        </>
      }
      onSave={submit}
    >
      <TargetFields form={form} />
      <FutureDateField
        label={t('plan.date')}
        value={values.plannedOn}
        min={earliestPlanDate(schedules, today)}
        problem={problems.plannedOn}
        onChange={(plannedOn) => change({ plannedOn })}
        testID="field-plan"
      />
    </FormSheet>
  );
}
