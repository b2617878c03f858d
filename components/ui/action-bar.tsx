import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';
import { useKeyboardIsUp } from '@/utils/keyboard';

import { PlainToastSlot, ToastSlot } from './toast';

interface Props {
  children: ReactNode;
  inSheet?: boolean;
}

/** The foot of a screen or sheet, which holds its main button clear of the home bar, with toasts above it. */
export function ActionBar({ children, inSheet = false }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The keyboard covers the home bar, and leaves the fields no room to spare.
  const typing = useKeyboardIsUp();
  return (
    <>
      {inSheet || typing ? <PlainToastSlot /> : <ToastSlot />}
      <View style={[styles.bar, { paddingBottom: typing ? SPACE.snug : bottom + SPACE.gutter }]}>
        {children}
      </View>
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
