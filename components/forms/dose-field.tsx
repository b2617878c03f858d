import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { PERS, UNITS } from '@/lib/rules/choices';
import type { DoseUnit } from '@/lib/rules/dose';
import { formatDoseUnit } from '@/lib/text/format';

import { Button } from '../ui/button';
import { ChoiceField } from '../ui/choice-field';
import { Dialog } from '../ui/dialog';
import type { FieldProps } from '../ui/field';
import { FormScroll } from '../ui/form-scroll';
import { Opener } from '../ui/opener';
import { OverlayTitle } from '../ui/overlay-title';
import { TextField } from '../ui/text-field';

/** A phone's decimal pad has no slash for 1/2. */
const KEYPAD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
  default: 'decimal-pad',
});

interface UnitProps {
  doseUnit: DoseUnit;
  /** Told only of the part that was picked. */
  onDoseUnit: (picked: Partial<DoseUnit>) => void;
}

interface Props extends FieldProps, UnitProps {
  amount: string;
  onAmount: (amount: string) => void;
}

/** An amount, with a menu for its unit and what it is per. */
export function DoseField({ amount, onAmount, doseUnit, onDoseUnit, ...field }: Props): ReactElement {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const shown = formatDoseUnit(t, doseUnit);
  return (
    <TextField {...field} value={amount} onChangeText={onAmount} keyboardType={KEYPAD} testID="field-amount">
      <Opener
        label={t('dose.menu', { doseUnit: shown })}
        shown={shown}
        open={open}
        onPress={() => setOpen(true)}
        testID="field-unit"
      />
      {open && <UnitMenu doseUnit={doseUnit} onDoseUnit={onDoseUnit} onClose={() => setOpen(false)} />}
    </TextField>
  );
}

function UnitMenu({ doseUnit, onDoseUnit, onClose }: UnitProps & { onClose: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Dialog label={t('dose.unit')} onDismiss={onClose}>
      <FormScroll>
        <OverlayTitle verbatim>{formatDoseUnit(t, doseUnit)}</OverlayTitle>
        <ChoiceField
          label={t('dose.unit')}
          options={UNITS}
          value={doseUnit.unit}
          onChange={(unit) => onDoseUnit({ unit })}
          labelOf={(unit) => formatDoseUnit(t, { unit, per: null })}
        />
        <ChoiceField
          label={t('dose.per')}
          options={['none', ...PERS] as const}
          value={doseUnit.per ?? 'none'}
          onChange={(per) => onDoseUnit({ per: per === 'none' ? null : per })}
          labelOf={(per) => t(`per.${per}`)}
        />
      </FormScroll>
      <Button label={t('common.done')} onPress={onClose} style={styles.done} testID="close-menu" />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  done: { margin: SPACE.gutter, marginTop: SPACE.hair },
});
