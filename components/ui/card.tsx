import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { hardShadow, RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

import { Touchable } from './touchable';

interface Props {
  children: ReactNode;
  /** `row` is the lighter frame of a list's rows, and `quiet` that of a row which asks for nothing. */
  variant?: 'raised' | 'row' | 'quiet';
  onPress?: () => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'raised', onPress, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const frame = [styles.frame, variant === 'quiet' && styles.row, styles[variant], style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={frame} />
  ) : (
    <View {...props} style={frame} />
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    frame: { borderColor: palette.brand, backgroundColor: palette.panel },
    raised: {
      gap: SPACE.gutter,
      padding: SPACE.gutter,
      borderWidth: STROKE.bold,
      borderRadius: RADIUS.card,
      boxShadow: hardShadow(palette),
    },
    row: { padding: SPACE.snug, borderWidth: STROKE.fine, borderRadius: RADIUS.control },
    quiet: { borderColor: palette.rule },
  }),
);
