import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * A browser reports a cell's layout when it is resized, but not when it moves. Without this, reordered rows
 * leave holes in FlatList's picture of the list, and it draws every row to the end.
 */
export function ListCell({ children, style, onLayout, onFocusCapture }: ViewProps): ReactElement {
  const cell = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    cell.current?.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent),
    );
  });
  return (
    <View ref={cell} style={style} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
