import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import type { Group } from '@/lib/model';

import { FittedText } from '../ui/fitted-text';
import { Column, Row } from '../ui/layout';
import { Swatch, SWATCH_SIZE } from '../ui/swatch';
import { Text } from '../ui/text';

const BESIDE_NAME = 2 * SPACE.gutter + SWATCH_SIZE + SPACE.snug;

export function GroupHeader({ group }: { group: Group }): ReactElement {
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  return (
    <Column gap="none">
      <Row>
        <Swatch color={group.color} />
        <FittedText role="heading" variant="title" width={width - BESIDE_NAME}>
          {group.name}
        </FittedText>
      </Row>
      {group.plantCount !== null && (
        <Text tone="inkMuted">{t('count.plants', { count: group.plantCount })}</Text>
      )}
      {group.notes !== '' && <Text>{group.notes}</Text>}
    </Column>
  );
}
