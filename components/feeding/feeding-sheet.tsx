import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGardenState } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import type { Draft } from '@/hooks/stores/form';
import { useToday } from '@/hooks/stores/now';
import { closeSheet } from '@/hooks/stores/sheet';
import { useForm } from '@/hooks/use-form';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { saveFeeding } from '@/lib/actions/feedings';
import { latest } from '@/lib/dates';
import {
  changedDose,
  feedingProblems,
  portionsOf,
  typingAmount,
  type FeedingDraft,
} from '@/lib/feeding-draft';
import { formatPastName } from '@/lib/format';
import { formatNumber } from '@/lib/numbers';

import { DoseField } from '../forms/dose-field';
import { FormSheet } from '../forms/form-sheet';
import { TargetFields } from '../forms/target-fields';
import { Checkbox } from '../ui/checkbox';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { PickerField } from '../ui/picker-field';
import { TextField } from '../ui/text-field';
import { FeedingOutcome } from './feeding-outcome';

interface Props {
  draft: Draft<FeedingDraft>;
}

export function FeedingSheet({ draft }: Props): ReactElement {
  const { t, dates } = useLocale();
  const state = useGardenState();
  const today = useToday();
  const toasts = useResultToasts();
  const editing = draft.store.getState().original.savedDate !== null;
  const form = useForm(
    draft,
    saveFeeding,
    (logged) => {
      closeSheet();
      toasts.logged(logged, editing ? 'updated' : 'logged');
    },
    (values) => feedingProblems(values, state, today),
  );
  const { values, original, change, problem, submit } = form;
  const { date, deletedGroups } = values;
  const portions = portionsOf(values, state);

  return (
    <FormSheet
      title={t(editing ? 'feeding.edit' : 'feeding.log')}
      draft={draft}
      foot={<FeedingOutcome draft={values} original={original} portions={portions} />}
      onSave={submit}
    >
      <TargetFields form={form} deletedFertilizerName={values.deletedFertilizerName}>
        {deletedGroups.map((group, index) => (
          <Chip
            key={index}
            role="checkbox"
            label={formatPastName(t, null, group.name)}
            selected={group.selected}
            onPress={() =>
              change({
                deletedGroups: deletedGroups.map((other) =>
                  other === group ? { ...group, selected: !group.selected } : other,
                ),
              })
            }
          />
        ))}
      </TargetFields>
      <DoseField
        label={t('feeding.amount')}
        amount={values.amount ?? formatNumber(portions[0].dose.amount)}
        measure={portions[0].measure}
        hint={portions.length > 1 ? t('feeding.splitHint') : undefined}
        problem={problem('amount')}
        onAmount={(amount) => change(typingAmount(amount, values, state))}
        onMeasure={(picked) => change({ measure: { ...values.measure, ...picked } })}
      />
      {changedDose(values, state) && (
        <Checkbox
          label={t('feeding.keepDose')}
          checked={values.keepDose}
          onChange={(keepDose) => change({ keepDose })}
          testID="keep-dose"
        />
      )}
      <Row wrap style={styles.when}>
        <PickerField
          mode="date"
          label={t('feeding.date')}
          value={date}
          shown={date === today ? `${dates.near(date)}, ${dates.short(date)}` : dates.withWeekday(date)}
          max={latest(today, values.savedDate)}
          onChange={(chosen) => change({ date: chosen })}
          problem={problem('date')}
          style={styles.date}
          testID="field-date"
        />
        <PickerField
          mode="time"
          label={t('feeding.time')}
          value={values.time}
          shown={dates.time(values.time)}
          onChange={(time) => change({ time })}
          problem={problem('time')}
          testID="field-time"
        />
      </Row>
      <TextField
        multiline
        label={t('feeding.note')}
        value={values.note}
        onChangeText={(note) => change({ note })}
        problem={problem('note')}
        testID="field-note"
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  when: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 160 },
});
