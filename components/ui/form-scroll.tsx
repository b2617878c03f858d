import { createContext, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';

export type FieldView = ComponentRef<typeof View>;

interface FormScrolling {
  /** Goes up with each refused save, so that a problem is brought into view every time. */
  refusals: number;
  /** Keeps the field in view while the keyboard takes room. Null lets it go. */
  follow: (field: FieldView | null) => void;
  showProblem: (field: FieldView) => void;
  reveal: (field: FieldView | null) => void;
}

interface Props {
  children: ReactNode;
  refusals?: number;
  /** Sets the fields closer, so that a sheet fits a small phone. */
  dense?: boolean;
}

export const FormScrollContext = createContext<FormScrolling | null>(null);

/** The scrolling part of a form. It keeps the field being typed in, or the first problem, on screen. */
export function FormScroll({ children, refusals = 0, dense = false }: Props): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<FieldView>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const followed = useRef<FieldView | null>(null);
  const lastRefusalShown = useRef(0);

  function reveal(field: FieldView | null): void {
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_x, top, _width, height) => {
      const lowest = top + height + SPACE.snug - viewport.current.height;
      const y = Math.max(lowest, Math.min(viewport.current.top, top - SPACE.snug));
      if (y !== viewport.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  const scrolling: FormScrolling = {
    refusals,
    reveal,
    follow(field) {
      followed.current = field;
      reveal(field);
    },
    showProblem(field) {
      // Fields report from top to bottom, and the first one wins.
      if (lastRefusalShown.current === refusals) return;
      lastRefusalShown.current = refusals;
      followed.current = null;
      reveal(field);
    },
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal(followed.current);
      }}
      onContentSizeChange={() => reveal(followed.current)}
    >
      <View ref={content} collapsable={false} style={[styles.content, dense && styles.dense]}>
        <FormScrollContext value={scrolling}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.gutter, padding: SPACE.gutter },
  dense: { gap: SPACE.snug, paddingVertical: SPACE.snug },
});
