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
import { Icon } from '../ui/icon';
import { useInputStyles } from '../ui/input-styles';
import { OverlayTitle } from '../ui/overlay-title';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Touchable } from '../ui/touchable';

/** A phone's decimal pad has no slash for 1/2. */
const KEYPAD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
  default: 'decimal-pad',
});

interface MeasureProps {
  measure: Measure;
  onMeasure: (measure: Measure) => void;
}

interface Props extends FieldProps, MeasureProps {
  amount: string;
  onAmount: (amount: string) => void;
}

/** An amount, with a menu for its unit and what it is per. */
export function DoseField({ amount, onAmount, measure, onMeasure, ...field }: Props): ReactElement {
  const { t } = useLocale();
  const inputStyles = useInputStyles();
  const [open, setOpen] = useState(false);
  const shown = formatMeasure(t, measure);
  return (
    <TextField {...field} value={amount} onChangeText={onAmount} keyboardType={KEYPAD} testID="field-amount">
      <Touchable
        aria-label={t('dose.menu', { measure: shown })}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[inputStyles.well, styles.opener]}
        testID="field-unit"
      >
        <Text>{shown}</Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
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
          onChange={(unit) => onMeasure({ ...measure, unit })}
          labelOf={(unit) => formatMeasure(t, { unit, per: null })}
        />
        <ChoiceField
          label={t('dose.per')}
          options={['none', ...PERS] as const}
          value={measure.per ?? 'none'}
          onChange={(per) => onMeasure({ ...measure, per: per === 'none' ? null : per })}
          labelOf={(per) => t(`per.${per}`)}
        />
      </FormScroll>
      <Button label={t('common.done')} onPress={onClose} style={styles.done} testID="close-menu" />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.hair,
    minWidth: 112,
    maxWidth: '100%',
  },
  done: { margin: SPACE.gutter, marginTop: SPACE.hair },
});
