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

import { FertilizerPicker } from '../forms/fertilizer-picker';
import { FormSheet } from '../forms/form-sheet';
import { FutureDateField } from '../forms/future-date-field';
import { GroupPicker } from '../forms/group-picker';
import { Text } from '../ui/text';

export function PlanSheet({ draft }: { draft: Draft<PlanForm> }): ReactElement {
  const { t, dates } = useLocale();
  const state = useGardenState();
  const today = useToday();
  const toasts = useResultToasts();
  const { values, original, problems, change, problem, submit } = useForm(
    draft,
    planFeeding,
    (replaced, { plannedOn }) => {
      closeSheet();
      toasts.undoable(t('plan.saved', { date: dates.short(plannedOn ?? today) }), replaced);
    },
  );
  const schedules = plannedSchedules(values, state);
  const summary = joinFacts(
    chosenFertilizer(values, state)?.name ?? null,
    t('count.groups', { count: schedules.length }),
    values.plannedOn && dates.withWeekday(values.plannedOn),
  );

  return (
    <FormSheet
      title={t('plan.title')}
      draft={draft}
      foot={<Text variant="strongDetail">{summary}</Text>}
      onSave={submit}
    >
      <FertilizerPicker value={values.fertilizerId} problem={problem('fertilizerId')} onChange={change} />
      <GroupPicker
        groups={state.groups}
        value={values.groupIds}
        original={original.groupIds}
        problem={problem('groupIds')}
        onChange={change}
      />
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
