import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { useIsTopOverlay } from '@/hooks/stores/overlays';
import { themedStyles } from '@/hooks/themed-styles';
import { onBackButton } from '@/utils/back-button';
import { useKeyboardIsUp } from '@/utils/keyboard';

import { acceptTap } from './double-tap';
import { Layer } from './layer';

interface Props {
  children: ReactNode;
  label: string;
  placement: 'bottom' | 'center';
  /** Called for the back button and for a tap outside. */
  onDismiss?: () => void;
}

/** The base of sheets and dialogs. It is not a native modal, because iOS shows only one of those at a time. */
export function Overlay({ children, label, placement, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const gap = useKeyboardIsUp() ? 0 : SPACE.gutter;
  const covered = !useIsTopOverlay();
  const dismiss = useEffectEvent(() => onDismiss?.());

  // KeyboardAvoidingView knows nothing of a keyboard that was already up, and would leave this under it.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => (covered ? undefined : onBackButton(() => dismiss())), [covered]);

  return (
    <Layer covered={covered}>
      <View
        style={styles.veil}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => acceptTap(event) && onDismiss?.()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.area, styles[placement], { paddingTop: top + gap }]}
      >
        <View
          role="dialog"
          aria-modal
          collapsable={false}
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={styles.content}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    veil: { ...StyleSheet.absoluteFill, backgroundColor: palette.veil },
    area: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
    bottom: { justifyContent: 'flex-end' },
    center: { justifyContent: 'center' },
    content: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  }),
);
