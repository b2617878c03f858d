import { useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

type Slide = ReturnType<typeof useAnimatedStyle<{ transform: { translateY: number }[] }>>;

/** Slides a view into place from `distance` below, or above if negative. It follows the reduce-motion setting. */
export function useSlideIn(distance: number, duration: number): Slide {
  const offset = useSharedValue(distance);
  useEffect(() => {
    offset.set(withTiming(0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [offset, duration]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
