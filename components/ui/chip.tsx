import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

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
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.snug,
      maxWidth: '100%',
      paddingHorizontal: SPACE.snug + SPACE.hair,
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.control,
      borderColor: palette.brand,
      backgroundColor: palette.panel,
    },
    selected: { backgroundColor: palette.brand },
  }),
);
