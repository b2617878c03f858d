import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_COLORS, STROKE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { themedStyles } from '@/hooks/themed-styles';

import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Touchable } from '../ui/touchable';

const COLOR_NAMES = Object.keys(GROUP_COLORS) as (keyof typeof GROUP_COLORS)[];
const SWATCH = 36;

interface Props {
  value: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Field label={t('group.color')}>
      <Row wrap gap="none" role="radiogroup" aria-label={t('group.color')}>
        {COLOR_NAMES.map((name) => {
          const color = GROUP_COLORS[name];
          const selected = color === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={selected}
              aria-label={t(`color.${name}`)}
              onPress={() => onChange(color)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {selected && <Icon name="check" tone="onSwatch" />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    // Eight whole touch targets do not fit one row of a small phone.
    target: { width: '25%', alignItems: 'center', justifyContent: 'center' },
    swatch: {
      width: SWATCH,
      height: SWATCH,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: STROKE.fine,
      borderRadius: SWATCH / 2,
      borderColor: palette.ink,
    },
  }),
);
