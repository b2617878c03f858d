import type { ReactElement, ReactNode } from 'react';

import { Card } from './card';
import { Text } from './text';

interface Props {
  children: ReactNode;
  title: string;
  testID?: string;
}

/** A card with a heading. */
export function Section({ children, title, testID }: Props): ReactElement {
  return (
    <Card testID={testID}>
      <Text role="heading" variant="heading" tone="brand">
        {title}
      </Text>
      {children}
    </Card>
  );
}
