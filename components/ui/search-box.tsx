import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { useTheme } from '@/contexts/theme';

import { useInputStyles } from './input-styles';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchBox({ label, ...input }: Props): ReactElement {
  const styles = useInputStyles();
  const { palette, scheme } = useTheme();
  return (
    <TextInput
      {...input}
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.inkMuted}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      keyboardAppearance={scheme}
      style={[styles.well, styles.typed]}
    />
  );
}
