import { useEffect, useEffectEvent, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { addOverlay, useOverlayStore } from '@/hooks/stores/overlays';
import { themedStyles } from '@/hooks/themed-styles';
import { onBackButton } from '@/utils/back-button';

import { Layer } from './layer';

interface Props {
  children: ReactNode;
  label: string;
  placement: 'bottom' | 'center';
  /** Called for the back button and for a tap outside. */
  onDismiss?: () => void;
}

/**
 * The base of sheets and dialogs. It is not a native modal, because iOS shows only one of those at a time and
 * draws it over the toast. A portal hands props on a render late, so a text input keeps its state inside it.
 */
export function Overlay({ children, label, placement, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const id = useId();
  const covered = useOverlayStore(({ open }) => open.includes(id) && open.at(-1) !== id);
  const dismiss = useEffectEvent(() => onDismiss?.());

  useLayoutEffect(() => addOverlay(id), [id]);
  useEffect(() => (covered ? undefined : onBackButton(() => dismiss())), [covered]);

  return (
    <Portal>
      <Layer covered={covered}>
        <View
          style={styles.veil}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onDismiss?.()}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.area, styles[placement], { paddingTop: top + SPACE.gutter }]}
        >
          <View role="dialog" aria-modal aria-label={label} style={styles.content}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </Layer>
    </Portal>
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
