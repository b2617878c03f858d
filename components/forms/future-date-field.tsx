import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import type { Problem } from '@/lib/field-rules';
import type { DateRange } from '@/lib/forms';
import type { LocalDate } from '@/lib/model';

import { PickerField } from '../ui/picker-field';

interface Props extends DateRange {
  label: string;
  /** Shown while there is no date. */
  blank?: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  hint?: string;
  problem?: Problem;
  testID: string;
}

/** A date within a range, whose refusal names the nearest date that would do. */
export function FutureDateField({ blank, problem, ...field }: Props): ReactElement {
  const { t, dates } = useLocale();
  const { value, min, max } = field;
  return (
    <PickerField
      {...field}
      mode="date"
      shown={value === null ? (blank ?? t('common.chooseDate')) : dates.full(value)}
      problem={problem && t(`problem.${problem}`, { min: dates.full(min), max: dates.full(max ?? min) })}
    />
  );
}
