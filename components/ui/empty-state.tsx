import type { ReactElement, ReactNode } from 'react';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface Props {
  icon: IconName;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props): ReactElement {
  return (
    <Card>
      <Row gap="gutter">
        <Icon name={icon} tone="brand" size={40} />
        <Text>{message}</Text>
      </Row>
      {children}
    </Card>
  );
}
