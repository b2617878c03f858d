import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import type { Group } from '@/lib/rules/model';
import { joinFacts } from '@/lib/text/format';

import { FittedText } from '../ui/fitted-text';
import { Column, Row } from '../ui/layout';
import { Swatch, SWATCH_SIZE } from '../ui/swatch';
import { Text } from '../ui/text';

const BESIDE_NAME = 2 * SPACE.gutter + SWATCH_SIZE + SPACE.snug;

export function GroupHeader({ group }: { group: Group }): ReactElement {
  const { t, dates } = useLocale();
  const { width } = useWindowDimensions();
  const facts = joinFacts(
    group.plantCount !== null && t('count.plants', { count: group.plantCount }),
    group.feedingMonths && t('months.fedIn', { months: dates.months(group.feedingMonths) }),
  );
  return (
    <Column gap="none">
      <Row>
        <Swatch color={group.color} />
        <FittedText role="heading" variant="title" width={width - BESIDE_NAME}>
          {group.name}
        </FittedText>
      </Row>
      {facts !== '' && (
        <Text variant="detail" tone="inkMuted">
          {facts}
        </Text>
      )}
      {group.notes !== '' && <Text>{group.notes}</Text>}
    </Column>
  );
}
