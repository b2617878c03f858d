import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MS, RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { hideToast, useToastStore, type Toast } from '@/hooks/stores/toast';
import { themedStyles } from '@/hooks/themed-styles';
import { useSlideIn } from '@/hooks/use-slide-in';

import { Text } from './text';

const SHOWN_FOR_MS = { brand: 3000, danger: 5000 };

/** Shows the latest toast at the top, where no keyboard or sheet can hide it. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  return toast && <Banner key={toast.id} {...toast} />;
}

function Banner({ message, tone }: Toast): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const entrance = useSlideIn(-SPACE.section, MOTION_MS.quick);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, SHOWN_FOR_MS[tone]);
    return () => clearTimeout(timer);
  }, [message, tone]);

  return (
    <Animated.View
      role="alert"
      testID="toast"
      style={[styles.banner, styles[tone], { top: top + SPACE.snug }, entrance]}
    >
      <Text variant="strong" tone={tone === 'brand' ? 'onBrand' : 'onDanger'}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    banner: {
      position: 'absolute',
      left: SPACE.snug,
      right: SPACE.snug,
      alignItems: 'center',
      padding: SPACE.snug,
      borderWidth: STROKE.bold,
      borderRadius: RADIUS.control,
      borderColor: palette.ink,
      pointerEvents: 'none',
    },
    brand: { backgroundColor: palette.brand },
    danger: { backgroundColor: palette.danger },
  }),
);
