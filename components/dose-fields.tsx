import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';
import { UNITS, type Unit } from '@/lib/model';

import { ChoiceField } from './ui/choice-field';
import { TextField } from './ui/text-field';

interface Props {
  label: string;
  amount: string;
  unit: Unit;
  problem?: string;
  onAmount: (amount: string) => void;
  onUnit: (unit: Unit) => void;
}

export function DoseFields({ label, amount, unit, problem, onAmount, onUnit }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <TextField
        label={label}
        value={amount}
        onChangeText={onAmount}
        problem={problem}
        inputMode="decimal"
        testID="field-amount"
      />
      <ChoiceField
        label={t('feeding.unit')}
        options={UNITS}
        value={unit}
        onChange={onUnit}
        labelOf={(option) => t(`unit.${option}`, { count: 1 })}
      />
    </>
  );
}
