import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/theme';

import { Field, type FieldProps } from './field';
import { useInputStyles } from './input-styles';

interface Props
  extends
    FieldProps,
    Pick<TextInputProps, 'inputMode' | 'multiline' | 'autoCapitalize' | 'autoFocus' | 'testID'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** It has no `maxLength` on purpose: too long is a message, never a silent cut. */
export function TextField({ label, hint, problem, style, ...input }: Props): ReactElement {
  const styles = useInputStyles();
  const { scheme } = useTheme();
  const [typing, setTyping] = useState(false);
  return (
    <Field label={label} hint={hint} problem={problem} typing={typing} style={style}>
      <TextInput
        {...input}
        aria-label={label}
        autoComplete="off"
        keyboardAppearance={scheme}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={[
          styles.well,
          styles.typed,
          input.multiline && styles.multiline,
          problem !== undefined && styles.refused,
        ]}
      />
    </Field>
  );
}
