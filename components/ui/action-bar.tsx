import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

interface Props {
  children: ReactNode;
}

/** The foot of a screen or sheet, which holds its main button clear of the home bar. */
export function ActionBar({ children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={[useStyles().bar, { paddingBottom: bottom + SPACE.gutter }]}>{children}</View>;
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    bar: {
      gap: SPACE.snug,
      paddingTop: SPACE.snug,
      paddingHorizontal: SPACE.gutter,
      borderTopWidth: STROKE.fine,
      borderColor: palette.brand,
    },
  }),
);
