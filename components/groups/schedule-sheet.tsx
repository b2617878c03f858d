import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useWholeState } from '@/hooks/garden-state';
import type { Draft } from '@/hooks/stores/form';
import { useToday } from '@/hooks/stores/now';
import { closeSheet } from '@/hooks/stores/sheet';
import { useForm } from '@/hooks/use-form';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { checkScheduleForm, doseUnitIn, saveSchedule } from '@/lib/actions/schedules';
import { chosenFertilizer } from '@/lib/forms/feeding-draft';
import type { ScheduleForm } from '@/lib/forms/forms';
import { dueOn, timingOf } from '@/lib/rules/due-date';
import { schedulesFor } from '@/lib/rules/garden-state';
import { needsOf, withOwnDate } from '@/lib/rules/schedule';
import { formatCycle, formatDose, formatNextDue } from '@/lib/text/format';

import { FormSheet } from '../forms/form-sheet';
import { NeedsFields } from '../forms/needs-fields';
import { Text } from '../ui/text';

/** A pair's own cycle and dose. */
export function ScheduleSheet({ draft }: { draft: Draft<ScheduleForm> }): ReactElement | null {
  const toasts = useResultToasts();
  const { t, dates } = useLocale();
  const state = useWholeState();
  const form = useForm(
    draft,
    saveSchedule,
    (replaced) => {
      closeSheet();
      toasts.undoable(t('schedule.saved'), replaced);
    },
    (typed) => {
      const checked = checkScheduleForm(typed, state);
      return checked.ok ? {} : checked.refusal;
    },
  );
  const { values } = form;
  const today = useToday();
  const fertilizer = chosenFertilizer(values, state);
  const group = state.groups.find(({ id }) => id === values.groupId);
  if (!fertilizer || !group) return null;

  const stored = schedulesFor(state.schedules, fertilizer.id)(group.id);
  const usual = needsOf(fertilizer);
  const follow = (value: string): string => t('schedule.follow', { fertilizer: fertilizer.name, value });
  const changes = checkScheduleForm(values, state);
  const schedule = withOwnDate({ ...stored, ...(changes.ok && changes.value) }, fertilizer);
  const timing = timingOf({ schedule, group, fertilizer }, state.settings);
  const due = dueOn(timing, today);

  function preview(): string {
    if (!schedule.enabled) return t('group.stopped');
    if (due) return formatNextDue(t, dates, [due.dueDate]);
    return t(timing.months?.length === 0 ? 'feeding.noSharedMonth' : 'schedule.notDue');
  }

  return (
    <FormSheet
      verbatim
      title={t('schedule.title', { fertilizer: fertilizer.name, group: group.name })}
      draft={draft}
      foot={
        <Text variant="strongDetail" testID="next-due">
          {changes.ok ? preview() : ' '}
        </Text>
      }
      onSave={form.submit}
    >
      <NeedsFields
        form={form}
        doseUnit={doseUnitIn(values, fertilizer)}
        doseLabel={t('schedule.dose')}
        cycleHint={follow(formatCycle(t, usual.cycleDays))}
        doseHint={follow(formatDose(t, usual.dose) || t('schedule.noDose'))}
      />
    </FormSheet>
  );
}
