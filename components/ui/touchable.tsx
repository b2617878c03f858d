import { useId, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/tokens';

import { acceptTap } from './double-tap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Set where quick taps each count, as on the month arrows. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: big enough for a thumb, it shows the press, and acts once. */
export function Touchable({ onPress, repeats, style, pressedStyle, ...props }: Props): ReactElement {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (acceptTap(event, repeats ? id : undefined)) onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
