import { useState, type ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import type { FedGroup } from '@/lib/rules/model';
import { formatPastName } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

/** More names than this are folded, or they would push the note and the buttons off the screen. */
const MANY = 20;
const FOLDED_LINES = 3;

interface Props {
  groups: FedGroup[];
}

export function FedGroups({ groups }: Props): ReactElement {
  const { t } = useLocale();
  const [unfolded, setUnfolded] = useState(false);
  const folded = groups.length > MANY && !unfolded;
  return (
    <Column>
      <Text variant="detail" numberOfLines={folded ? FOLDED_LINES : undefined}>
        {groups.map(({ groupId, groupName }) => formatPastName(t, groupId, groupName)).join(', ')}
      </Text>
      {folded && (
        <Button
          variant="slim"
          label={t('common.showAll', { total: groups.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Column>
  );
}
