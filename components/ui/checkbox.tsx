import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID?: string;
}

export function Checkbox({ label, checked, onChange, testID }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
      testID={testID}
    >
      <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={checked ? 'brand' : 'ink'} />
      <Text variant="detail">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
});
