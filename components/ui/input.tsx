import { useRef, type ComponentRef, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/theme';

import { isSecondHalf, type TapEvent } from './double-tap';
import { useInputStyles } from './input-styles';

/** The base of everything that can be typed in. The second half of a double tap does not raise the keyboard. */
export function Input({ style, onFocus, ...props }: TextInputProps): ReactElement {
  const styles = useInputStyles();
  const { palette, scheme } = useTheme();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const touchedBySlip = useRef(false);

  function noteTouch(event: TapEvent): void {
    touchedBySlip.current = isSecondHalf(event);
  }

  return (
    <TextInput
      {...props}
      ref={input}
      autoComplete="off"
      keyboardAppearance={scheme}
      placeholderTextColor={palette.inkMuted}
      // A phone reports the first, and a browser the second.
      onPressIn={noteTouch}
      onPointerDown={noteTouch}
      onFocus={(event) => {
        if (touchedBySlip.current) input.current?.blur();
        else onFocus?.(event);
        touchedBySlip.current = false;
      }}
      style={[styles.well, styles.typed, style]}
    />
  );
}
