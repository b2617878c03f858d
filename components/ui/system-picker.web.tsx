import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';
import { isRealDate } from '@/lib/time/dates';

import { acceptTap } from './double-tap';
import type { PickerProps } from './picker-props';

/** Lays the browser's own input, unseen, over its children, which show the value in the app's language. */
export function SystemPicker({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  testID,
  children,
}: PickerProps): ReactElement {
  const styles = useStyles();
  // While it has the focus it holds what is being typed, which may not be a whole date yet.
  const [typing, setTyping] = useState<string | null>(null);
  return (
    <View style={typing !== null && styles.focused}>
      {children}
      <input
        type={mode}
        aria-label={label}
        data-testid={testID}
        value={typing ?? value ?? ''}
        min={min}
        max={max}
        style={UNSEEN}
        onClick={(event) => (acceptTap(event) ? event.currentTarget.showPicker() : event.preventDefault())}
        onFocus={() => setTyping(value ?? '')}
        onBlur={() => setTyping(null)}
        onChange={({ target }) => {
          setTyping((current) => (current === null ? null : target.value));
          if (mode === 'date' ? isRealDate(target.value) : target.value !== '') onChange(target.value);
        }}
      />
    </View>
  );
}

const UNSEEN: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    focused: { outlineWidth: STROKE.fine, outlineStyle: 'solid', outlineColor: palette.ink },
  }),
);
