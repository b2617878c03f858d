import { useState, type ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';
import type { LocalDate } from '@/lib/model';

import { PickerField } from '../ui/picker-field';

interface Props {
  label: string;
  /** Shown while there is no date. */
  blank: string;
  value: LocalDate | null;
  min: LocalDate;
  onChange: (date: LocalDate) => void;
  hint?: string;
  testID: string;
}

/** A date from `min` on. The bound is checked again here, because a browser lets any date be typed. */
export function LaterDateField({ blank, onChange, ...field }: Props): ReactElement {
  const { t, showDate } = useLocale();
  const [tooEarly, setTooEarly] = useState(false);
  return (
    <PickerField
      {...field}
      mode="date"
      shown={field.value === null ? blank : showDate(field.value)}
      problem={tooEarly ? t('later.tooEarly', { date: showDate(field.min) }) : undefined}
      onChange={(date) => {
        setTooEarly(date < field.min);
        if (date >= field.min) onChange(date);
      }}
    />
  );
}
