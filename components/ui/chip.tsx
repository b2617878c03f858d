import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

import { controlFrame } from './control-frame';
import { Icon } from './icon';
import { Swatch, SWATCH_SIZE } from './swatch';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
  color?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({ label, selected, color, style, ...props }: Props): ReactElement {
  const styles = useChipStyles();
  return (
    <Touchable
      {...props}
      aria-checked={selected}
      style={[styles.frame, selected ? styles.selected : color === undefined && styles.unmarked, style]}
    >
      {/* The tick takes the swatch's place, so that choosing a chip does not move its neighbours. */}
      {selected ? <Icon name="check" size={SWATCH_SIZE} /> : color !== undefined && <Swatch color={color} />}
      <Text variant="strongDetail">{label}</Text>
    </Touchable>
  );
}

export const useChipStyles = themedStyles((palette) =>
  StyleSheet.create({
    frame: {
      ...controlFrame(palette),
      gap: SPACE.hair,
      paddingHorizontal: SPACE.snug,
      borderColor: palette.rule,
    },
    unmarked: { paddingHorizontal: SPACE.snug + (SWATCH_SIZE + SPACE.hair) / 2 },
    selected: { borderColor: palette.brand, backgroundColor: palette.tint },
  }),
);
