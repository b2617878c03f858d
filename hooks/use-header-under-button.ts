import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';

/** How far up from the list's end the floating button reaches, less the blank edge of a header. */
const BUTTON_REACH = SPACE.gutter + TOUCH_TARGET - SPACE.section;

interface HeaderUnderButton {
  covered: boolean;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onListLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Follows whether the floating button lies over a list's header. */
export function useHeaderUnderButton(atFirst: boolean): HeaderUnderButton {
  const [covered, setCovered] = useState(atFirst);
  const lengths = useRef({ header: 0, list: 0, scrolled: 0 });

  function note(changes: Partial<typeof lengths.current>): void {
    const { header, list, scrolled } = Object.assign(lengths.current, changes);
    // A browser reports 0 while another screen covers the list.
    if (header > 0 && list > 0) setCovered(header > scrolled + list - BUTTON_REACH);
  }

  return {
    covered,
    onHeaderLayout: ({ nativeEvent }) => note({ header: nativeEvent.layout.height }),
    onListLayout: ({ nativeEvent }) => note({ list: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.y }),
  };
}
