import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MOTION_MS, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { createPile } from '@/hooks/stores/overlays';
import { useToastStore, type Toast } from '@/hooks/stores/toast';
import { themedStyles } from '@/hooks/themed-styles';

import { SlideIn } from './slide-in';
import { Text } from './text';
import { Touchable } from './touchable';

const { useIsOnTop: useIsTopPlainSlot } = createPile();
const { useIsOnTop: useIsTopUndoSlot } = createPile();

/** A sheet's slot. Undo stays on the screen beneath, since it could remove what the sheet is editing. */
export function PlainToastSlot(): ReactElement | null {
  const toast = useToastStore(({ plain }) => plain);
  return useIsTopPlainSlot() && toast ? <Banner key={toast.id} {...toast} /> : null;
}

/** Room for toasts at the foot of a screen. They take their own space, so they cover no control. */
export function ToastSlot(): ReactElement {
  const toast = useToastStore(({ undoable }) => undoable);
  const onTop = useIsTopUndoSlot();
  return (
    <>
      <PlainToastSlot />
      {onTop && toast && <Banner key={toast.id} {...toast} />}
    </>
  );
}

function Banner({ message, tone, onUndo }: Toast): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <SlideIn distance={SPACE.snug} duration={MOTION_MS.quick} style={[styles.banner, styles[tone]]}>
      <Text
        role="alert"
        testID="toast"
        variant="strongDetail"
        tone={tone === 'ink' ? 'page' : 'onDanger'}
        style={styles.message}
      >
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={onUndo} testID="undo" style={styles.undo}>
          <Text variant="label" tone="brandOnInk">
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </SlideIn>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: TOUCH_TARGET,
      margin: SPACE.snug,
      marginTop: SPACE.hair,
      borderRadius: RADIUS.control,
    },
    ink: { backgroundColor: palette.ink },
    danger: { backgroundColor: palette.danger },
    message: { flex: 1, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.snug },
    undo: { justifyContent: 'center', paddingHorizontal: SPACE.gutter },
  }),
);
