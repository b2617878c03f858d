import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  children: ReactNode;
  label: string;
  open: boolean;
  onChange: (open: boolean) => void;
  testID?: string;
}

export function Disclosure({ children, label, open, onChange, testID }: Props): ReactElement {
  return (
    <Column>
      <Touchable aria-expanded={open} testID={testID} onPress={() => onChange(!open)} style={styles.head}>
        <Text variant="strong">{label}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="brand" size={28} />
      </Touchable>
      {open && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
