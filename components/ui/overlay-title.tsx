import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, type Text as NativeText } from 'react-native';

import { SPACE, TITLE_TEXT_SCALE } from '@/constants/tokens';
import { moveFocusTo } from '@/utils/screen-reader';

import { Text } from './text';

interface Props {
  children: string;
  verbatim?: boolean;
}

/** The heading of a sheet or a dialog. It takes the focus, which a phone does not move there by itself. */
export function OverlayTitle(props: Props): ReactElement {
  const heading = useRef<ComponentRef<typeof NativeText>>(null);
  useEffect(() => {
    // A frame later, once the native view exists.
    const frame = requestAnimationFrame(() => heading.current && moveFocusTo(heading.current));
    return () => cancelAnimationFrame(frame);
  }, []);
  return (
    <Text
      {...props}
      ref={heading}
      role="heading"
      style={styles.title}
      variant="heading"
      maxFontSizeMultiplier={TITLE_TEXT_SCALE}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACE.hair },
});
