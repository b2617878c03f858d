import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

interface Props {
  children: ReactNode;
  /** How far below its place it starts. */
  distance: number;
  duration: number;
  style?: StyleProp<ViewStyle>;
}

/** Slides into place, unless the phone is set to reduce motion. As keyframes, so no script runs for a frame. */
export function SlideIn({ children, distance, duration, style }: Props): ReactElement {
  const slide: CSSAnimationProperties = {
    animationName: {
      from: { transform: [{ translateY: distance }] },
      to: { transform: [{ translateY: 0 }] },
    },
    animationDuration: duration,
    animationTimingFunction: 'ease-out',
  };
  return <Animated.View style={[style, !useReducedMotion() && slide]}>{children}</Animated.View>;
}
