import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import type { Group } from '@/lib/rules/model';
import { nameFirst } from '@/lib/text/format';

import { Text } from '../ui/text';

interface Props {
  wording:
    | 'paused'
    | 'stopped'
    | 'resting'
    | 'leftOut'
    | 'alreadyFed'
    | 'answersEarly'
    | 'switchesOn'
    | 'replacesDueDate';
  groups: Group[];
}

/** Something to know about some of the groups before saving. */
export function Remark({ wording, groups }: Props): ReactElement | null {
  const { t } = useLocale();
  if (groups.length === 0) return null;
  return (
    <Text variant="strongDetail" tone="ring">
      {t(`feeding.${wording}`, { groups: nameFirst(t, groups, ({ name }) => name) })}
    </Text>
  );
}
