import type { ReactElement } from 'react';

import { Input } from './input';

/** A list of more names than this gets a search box. */
export const LONG_LIST = 12;

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchBox({ label, ...input }: Props): ReactElement {
  return (
    <Input {...input} aria-label={label} placeholder={label} autoCorrect={false} enterKeyHint="search" />
  );
}
