import type { ReactElement } from 'react';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { useInputStyles } from './input-styles';
import { Row } from './layout';
import type { PickerProps } from './picker-props';
import { SystemPicker } from './system-picker';
import { Text } from './text';

type Props = FieldProps & Omit<PickerProps, 'children'>;

/** A date or a time. The field is in the app's language, and only the system's dialog in the phone's. */
export function PickerField({ hint, problem, style, ...picker }: Props): ReactElement {
  const styles = useInputStyles();
  return (
    <Field label={picker.label} hint={hint} problem={problem} style={style}>
      <SystemPicker {...picker}>
        <Row style={[styles.well, problem !== undefined && styles.refused]}>
          {picker.mode === 'date' && <Icon name="calendar" tone="brand" size={20} />}
          <Text>{picker.shown}</Text>
        </Row>
      </SystemPicker>
    </Field>
  );
}
