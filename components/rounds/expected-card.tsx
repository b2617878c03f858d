import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import type { Round } from '@/lib/rules/rounds';
import { formatRoundTitle } from '@/lib/text/format';

import { FedGroups } from '../feeding/fed-groups';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** A repeat. Its day depends on the feedings before it, so it can be neither logged nor moved. */
export function ExpectedCard({ round }: { round: Round }): ReactElement {
  const { t } = useLocale();
  return (
    <Card variant="quiet" testID="round">
      <Text variant="tag" tone="inkMuted">
        {t('day.expected')}
      </Text>
      <Text variant="strong">{formatRoundTitle(t, round)}</Text>
      <FedGroups groups={round.pairs} />
    </Card>
  );
}
