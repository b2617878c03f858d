import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

import { controlFrame } from './control-frame';
import { Swatch } from './swatch';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
  color?: string;
  testID?: string;
}

export function Chip({ label, selected, color, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-checked={selected} style={[styles.frame, selected && styles.selected]}>
      {color !== undefined && <Swatch color={color} />}
      <Text variant="strongDetail" tone={selected ? 'onBrand' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    frame: { ...controlFrame(palette), paddingHorizontal: SPACE.snug + SPACE.hair },
    selected: { backgroundColor: palette.brand },
  }),
);
