import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import type { Measure } from '@/lib/dose';
import { formatMeasure } from '@/lib/format';
import { PERS, UNITS } from '@/lib/model';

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

interface MeasureProps {
  measure: Measure;
  /** Told only of the part that was picked. */
  onMeasure: (picked: Partial<Measure>) => void;
}

interface Props extends FieldProps, MeasureProps {
  amount: string;
  onAmount: (amount: string) => void;
}

/** An amount, with a menu for its unit and what it is per. */
export function DoseField({ amount, onAmount, measure, onMeasure, ...field }: Props): ReactElement {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const shown = formatMeasure(t, measure);
  return (
    <TextField {...field} value={amount} onChangeText={onAmount} keyboardType={KEYPAD} testID="field-amount">
      <Opener
        label={t('dose.menu', { measure: shown })}
        shown={shown}
        open={open}
        onPress={() => setOpen(true)}
        testID="field-unit"
      />
      {open && <MeasureMenu measure={measure} onMeasure={onMeasure} onClose={() => setOpen(false)} />}
    </TextField>
  );
}

function MeasureMenu({ measure, onMeasure, onClose }: MeasureProps & { onClose: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Dialog label={t('dose.unit')} onDismiss={onClose}>
      <FormScroll>
        <OverlayTitle verbatim>{formatMeasure(t, measure)}</OverlayTitle>
        <ChoiceField
          label={t('dose.unit')}
          options={UNITS}
          value={measure.unit}
          onChange={(unit) => onMeasure({ unit })}
          labelOf={(unit) => formatMeasure(t, { unit, per: null })}
        />
        <ChoiceField
          label={t('dose.per')}
          options={['none', ...PERS] as const}
          value={measure.per ?? 'none'}
          onChange={(per) => onMeasure({ per: per === 'none' ? null : per })}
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
