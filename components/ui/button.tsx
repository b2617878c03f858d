import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { hardShadow, SPACE, STROKE, type Palette } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

import { controlFrame } from './control-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Variant = 'filled' | 'destructive' | 'outlined' | 'slim' | 'slimDestructive' | 'link';

interface Props {
  label: string;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** For screen readers, where the label alone would not say which item it acts on. */
  spokenLabel?: string;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<Variant, keyof Palette> = {
  filled: 'onBrand',
  destructive: 'onDanger',
  outlined: 'brand',
  slim: 'brand',
  slimDestructive: 'danger',
  link: 'brand',
};

export function Button({
  label,
  variant = 'filled',
  icon,
  iconOnly = false,
  spokenLabel,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const slim = variant === 'slim' || variant === 'slimDestructive' || variant === 'link';
  return (
    <Touchable
      {...props}
      aria-label={iconOnly ? label : spokenLabel}
      style={[
        styles.frame,
        slim ? styles.flat : styles.raised,
        styles[variant],
        iconOnly && styles.flat,
        style,
      ]}
      pressedStyle={slim ? undefined : styles.sunk}
    >
      {icon && <Icon name={icon} tone={TONES[variant]} size={20} />}
      {!iconOnly && (
        <Text variant="label" tone={TONES[variant]} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    frame: { ...controlFrame(palette), paddingVertical: SPACE.hair },
    raised: { borderWidth: STROKE.bold, paddingHorizontal: SPACE.gutter, boxShadow: hardShadow(palette) },
    flat: { paddingHorizontal: SPACE.snug },
    sunk: { transform: [{ translateX: 4 }, { translateY: 4 }], boxShadow: '0 0 0 transparent' },
    filled: { backgroundColor: palette.brand },
    destructive: { backgroundColor: palette.danger, borderColor: palette.danger },
    outlined: {},
    slim: {},
    link: { borderWidth: 0, gap: SPACE.hair, backgroundColor: 'transparent' },
    slimDestructive: { borderColor: palette.danger },
    label: { textAlign: 'center' },
  }),
);
