import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useWholeState } from '@/hooks/garden-state';
import type { Draft } from '@/hooks/stores/form';
import { useToday } from '@/hooks/stores/now';
import { closeSheet } from '@/hooks/stores/sheet';
import { useForm } from '@/hooks/use-form';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { saveFeeding } from '@/lib/actions/feedings';
import {
  changedDose,
  feedingProblems,
  splitByDose,
  typingAmount,
  type FeedingDraft,
} from '@/lib/forms/feeding-draft';
import { formatPastName } from '@/lib/text/format';
import { formatNumber } from '@/lib/text/numbers';

import { DoseField } from '../forms/dose-field';
import { FormSheet } from '../forms/form-sheet';
import { TargetFields } from '../forms/target-fields';
import { Checkbox } from '../ui/checkbox';
import { Chip } from '../ui/chip';
import { TextField } from '../ui/text-field';
import { FeedingOutcome } from './feeding-outcome';
import { WhenField } from './when-field';

interface Props {
  draft: Draft<FeedingDraft>;
}

export function FeedingSheet({ draft }: Props): ReactElement {
  const { t } = useLocale();
  const state = useWholeState();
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
  const { values, change, problem, submit } = form;
  const { deletedGroups } = values;
  const feedings = splitByDose(values, state);

  return (
    <FormSheet
      tall
      title={t(editing ? 'feeding.edit' : 'feeding.log')}
      draft={draft}
      foot={feedings[0].groups.length > 0 && <FeedingOutcome form={form} feedings={feedings} />}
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
        amount={values.amount ?? formatNumber(feedings[0].dose.amount)}
        doseUnit={feedings[0].doseUnit}
        hint={feedings.length > 1 ? t('feeding.splitHint') : undefined}
        problem={problem('amount')}
        onAmount={(amount) => change(typingAmount(amount, values, state))}
        onDoseUnit={(picked) => change({ doseUnit: { ...values.doseUnit, ...picked } })}
      />
      {changedDose(values, state) && (
        <Checkbox
          label={t('feeding.keepDose')}
          checked={values.keepDose}
          onChange={(keepDose) => change({ keepDose })}
          testID="keep-dose"
        />
      )}
      <WhenField form={form} />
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
