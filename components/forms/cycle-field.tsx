import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { formatCycle } from '@/lib/text/format';

import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

const QUICK_CYCLES = [7, 14, 30];

interface Props {
  value: string;
  hint: string;
  problem?: string;
  onChange: (changes: { cycleDays: string }) => void;
}

export function CycleField({ onChange, ...field }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <TextField
      {...field}
      label={t('cycle.label')}
      onChangeText={(cycleDays) => onChange({ cycleDays })}
      inputMode="numeric"
      testID="field-cycle"
    >
      {QUICK_CYCLES.map((days) => (
        <Button
          key={days}
          variant="slim"
          label={String(days)}
          spokenLabel={formatCycle(t, days)}
          onPress={() => onChange({ cycleDays: String(days) })}
          testID={`cycle-${days}`}
        />
      ))}
    </TextField>
  );
}
