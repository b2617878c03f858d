import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Whether an overlay lies on top of it. */
  covered: boolean;
}

/** A full-screen layer that screen readers and the Tab key leave alone while it is covered. */
export function Layer({ children, covered }: Props): ReactElement {
  // Deferred, because a browser restyles the whole layer for it, and the overlay should not wait for that.
  const inert = useDeferredValue(covered) && covered;
  const outOfReach = Platform.OS === 'web' ? { inert } : null;
  return (
    <View {...outOfReach} aria-hidden={covered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
