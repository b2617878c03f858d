import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOTION_MS, RADIUS, SPACE, TITLE_TEXT_SCALE, TOUCH_TARGET } from '@/constants/tokens';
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

function Banner({ message, detail, tone, onUndo }: Toast): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const textTone = tone === 'ink' ? 'page' : 'onDanger';
  return (
    <SlideIn distance={SPACE.snug} duration={MOTION_MS.quick} style={[styles.banner, styles[tone]]}>
      {/* At the start of the line: its end is where the floating button was. */}
      {onUndo && (
        <Touchable onPress={onUndo} testID="undo" style={styles.undo}>
          <Text variant="label" tone="brandOnInk" maxFontSizeMultiplier={TITLE_TEXT_SCALE}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
      <View role="alert" testID="toast" style={styles.message}>
        <Text variant="strongDetail" tone={textTone} maxFontSizeMultiplier={TITLE_TEXT_SCALE}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" tone={textTone} maxFontSizeMultiplier={TITLE_TEXT_SCALE} numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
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
    message: { flex: 1, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.hair },
    undo: {
      justifyContent: 'center',
      paddingHorizontal: SPACE.snug + SPACE.hair,
      borderRightWidth: 1,
      borderColor: palette.inkMuted,
    },
  }),
);
