import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * A browser reports a cell's layout when it is resized, but not when it moves. Without this, reordered rows
 * leave holes in FlatList's picture of the list, and it draws every row to the end.
 */
export function ListCell({ children, style, onLayout, onFocusCapture }: ViewProps): ReactElement {
  const cell = useRef<ComponentRef<typeof View> & HTMLElement>(null);
  useEffect(() => {
    const element = cell.current;
    if (!element) return;
    // A new observer reports at once, so this runs after each drawing as well as each resize.
    const observer = new ResizeObserver(() => {
      const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = element;
      // A covered screen has no size.
      if (height > 0) onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent);
    });
    observer.observe(element);
    return () => observer.disconnect();
  });
  return (
    <View ref={cell} style={style} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
