import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

interface Props {
  children: string;
}

/** Why input was refused. It is announced, because on a phone the alert role alone says nothing. */
export function Refusal({ children }: Props): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text selectable role="alert" variant="strongDetail" tone="danger">
      {children}
    </Text>
  );
}
