import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'snug', fill = false, style, ...props }: Props): ReactElement {
  return <View {...props} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({ wrap = false, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create({
  none: {},
  hair: { gap: SPACE.hair },
  snug: { gap: SPACE.snug },
  gutter: { gap: SPACE.gutter },
  section: { gap: SPACE.section },
  roomy: { gap: SPACE.roomy },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
