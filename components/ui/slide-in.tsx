import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface Props {
  children?: ReactNode;
  /** How far below its place it starts. */
  distance: number;
  duration: number;
  style?: StyleProp<ViewStyle>;
}

/** Slides into place, unless the phone is set to reduce motion. */
export function SlideIn({ children, distance, duration, style }: Props): ReactElement {
  const offset = useSharedValue(distance);
  useEffect(() => {
    offset.set(withTiming(0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [offset, duration]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, slide]}>{children}</Animated.View>;
}
