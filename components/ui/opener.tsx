import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { Icon } from './icon';
import { useInputStyles } from './input-styles';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  /** For screen readers: the field's name with its value. */
  label: string;
  shown: string;
  open: boolean;
  onPress: () => void;
  testID: string;
}

/** A field that shows its value, and opens the choices. */
export function Opener({ label, shown, open, ...props }: Props): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-expanded={open}
      style={[useInputStyles().well, styles.opener]}
    >
      <Text>{shown}</Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.hair,
    minWidth: 112,
    maxWidth: '100%',
  },
});
