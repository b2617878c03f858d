import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { closeSheet } from '@/hooks/stores/sheet';
import type { PairRows } from '@/lib/rules/due-date';
import { nameFirst } from '@/lib/text/format';

import { PauseField } from '../pauses/pause-field';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

interface Props {
  pairs: PairRows[];
  onBack: () => void;
}

export function PauseChoices({ pairs, onBack }: Props): ReactElement {
  const { t } = useLocale();
  const groups = [...new Set(pairs.map(({ group }) => group))];
  return (
    <>
      <Text variant="detail">{t('pause.hint')}</Text>
      <PauseField
        target={groups.map(({ id }) => id)}
        label={t('pause.named', { groups: nameFirst(t, groups, ({ name }) => name) })}
        onPaused={closeSheet}
      />
      <PauseField
        target="garden"
        label={t('pause.garden')}
        onPaused={closeSheet}
        testID="field-pause-garden"
      />
      <Button
        variant="link"
        icon="arrow-left"
        label={t('common.back')}
        onPress={onBack}
        testID="leave-pause"
      />
    </>
  );
}
