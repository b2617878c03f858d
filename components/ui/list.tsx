import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';

type Props<Item> = FlatListProps<Item> & {
  ref?: Ref<FlatList<Item>>;
  /** Leaves room at the end for the floating button. */
  underButton?: boolean;
};

/** A virtualised list. It draws about one screenful at first, so a long list opens as fast as a short one. */
export function List<Item>({
  underButton = false,
  contentContainerStyle,
  ...props
}: Props<Item>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={6}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, underButton && styles.underButton, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.snug, padding: SPACE.gutter },
  underButton: { paddingBottom: 2 * TOUCH_TARGET },
});
