import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { SPACE } from '@/constants/tokens';

import { Card } from './card';
import { Overlay } from './overlay';

interface Props {
  children: ReactNode;
  label: string;
  onDismiss?: () => void;
}

/** Its portal hands props on a render late, so a text input must keep its state inside it. */
export function Dialog({ children, ...overlay }: Props): ReactElement {
  return (
    <Portal>
      <Overlay {...overlay} placement="center">
        <Card style={styles.card}>{children}</Card>
      </Overlay>
    </Portal>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 0, margin: SPACE.gutter, padding: 0 },
});
