import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { Field, type FieldProps } from './field';
import { Input } from './input';
import { useInputStyles } from './input-styles';
import { Row } from './layout';

interface Props
  extends
    FieldProps,
    Pick<
      TextInputProps,
      'inputMode' | 'keyboardType' | 'multiline' | 'autoCapitalize' | 'autoFocus' | 'testID'
    > {
  value: string;
  onChangeText: (text: string) => void;
  /** Controls that stand beside the input. */
  children?: ReactNode;
}

/** It has no `maxLength` on purpose: too long is a message, never a silent cut. */
export function TextField({ label, hint, problem, style, children, ...input }: Props): ReactElement {
  const styles = useInputStyles();
  const [typing, setTyping] = useState(false);
  return (
    <Field label={label} hint={hint} problem={problem} typing={typing} style={style}>
      <Row wrap>
        <Input
          {...input}
          aria-label={label}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          style={[
            styles.sharesRow,
            input.multiline && styles.multiline,
            problem !== undefined && styles.refused,
          ]}
        />
        {children}
      </Row>
    </Field>
  );
}
