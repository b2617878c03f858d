import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

import { PlainToastSlot, ToastSlot } from './toast';

interface Props {
  children: ReactNode;
  inSheet?: boolean;
}

/** The foot of a screen or sheet, which holds its main button clear of the home bar, with toasts above it. */
export function ActionBar({ children, inSheet = false }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      {inSheet ? <PlainToastSlot /> : <ToastSlot />}
      <View style={[styles.bar, { paddingBottom: bottom + SPACE.gutter }]}>{children}</View>
    </>
  );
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
