import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { Card } from './card';
import { Overlay } from './overlay';

interface Props {
  children: ReactNode;
  label: string;
  onDismiss?: () => void;
}

export function Dialog({ children, ...overlay }: Props): ReactElement {
  return (
    <Overlay {...overlay} placement="center">
      <Card style={styles.card}>{children}</Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 0, margin: SPACE.gutter, padding: 0 },
});
