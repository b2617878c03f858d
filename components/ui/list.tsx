import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';

import { ListCell } from './list-cell';

type Props<Item> = FlatListProps<Item> & {
  ref?: Ref<FlatList<Item>>;
  spacing?: keyof typeof SEPARATORS;
  /** Leaves room at the end for the floating button. */
  underButton?: boolean;
  /** What the rows are filtered by. A change starts the list from its top, where the first matches are. */
  filter?: string;
};

// Not `gap`: when the edge of FlatList's window falls between two cells, it draws every row to the end.
const SEPARATORS = {
  snug: () => <View style={styles.snug} />,
  gutter: () => <View style={styles.gutter} />,
};

/** A virtualised list. It draws about one screenful at first, so a long list opens as fast as a short one. */
export function List<Item>({
  filter,
  spacing = 'snug',
  underButton = false,
  contentContainerStyle,
  ...props
}: Props<Item>): ReactElement {
  return (
    <FlatList
      key={filter}
      tabIndex={0}
      initialNumToRender={6}
      // A list with a header is mostly opened for the header, so fewer of its rows are drawn ahead.
      windowSize={props.ListHeaderComponent ? 2 : 3}
      maxToRenderPerBatch={4}
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={SEPARATORS[spacing]}
      ListHeaderComponentStyle={styles[spacing]}
      {...props}
      contentContainerStyle={[styles.content, underButton && styles.underButton, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter },
  underButton: { paddingBottom: 2 * TOUCH_TARGET },
  snug: { paddingBottom: SPACE.snug },
  gutter: { paddingBottom: SPACE.gutter },
});
