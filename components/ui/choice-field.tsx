import type { ReactElement } from 'react';

import { Chip } from './chip';
import { Field } from './field';
import { Row } from './layout';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  labelOf: (value: Value) => string;
}

/** One of a few fixed options. */
export function ChoiceField<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, labelOf } = props;
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}
