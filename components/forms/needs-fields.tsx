import type { ReactElement } from 'react';

import type { Form } from '@/hooks/use-form';
import type { FertilizerForm } from '@/lib/forms/forms';
import type { DoseUnit } from '@/lib/rules/dose';

import { CycleField } from './cycle-field';
import { DoseField } from './dose-field';

type Typed = Pick<FertilizerForm, 'cycleDays' | 'dosageAmount'>;

interface Props {
  form: Pick<Form<Typed>, 'values' | 'problem'> & {
    change: (changes: Partial<Typed & Pick<FertilizerForm, 'dosageUnit' | 'dosagePer'>>) => void;
  };
  doseUnit: DoseUnit;
  doseLabel: string;
  cycleHint: string;
  doseHint?: string;
  onUnitPicked?: () => void;
}

/** The cycle and the dose, as a fertilizer and a pair both have them. */
export function NeedsFields({
  form: { values, problem, change },
  doseUnit,
  doseLabel,
  cycleHint,
  doseHint,
  onUnitPicked,
}: Props): ReactElement {
  return (
    <>
      <CycleField
        value={values.cycleDays}
        hint={cycleHint}
        problem={problem('cycleDays')}
        onChange={change}
      />
      <DoseField
        label={doseLabel}
        amount={values.dosageAmount}
        doseUnit={doseUnit}
        hint={doseHint}
        problem={problem('dosageAmount')}
        onAmount={(dosageAmount) => change({ dosageAmount })}
        onDoseUnit={(picked) => {
          const { unit, per } = { ...doseUnit, ...picked };
          change({ dosageUnit: unit, dosagePer: per });
          if (picked.unit) onUnitPicked?.();
        }}
      />
    </>
  );
}
