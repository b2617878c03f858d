import type { ReactElement } from 'react';

import { useGardenState } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useStack } from '@/hooks/routes';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** The Calendar's empty state, with a button for the next step. */
export function FirstSteps(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const { groups, fertilizers } = useGardenState();
  return (
    <EmptyState
      icon="watering-can"
      message={t(groups.length > 0 && fertilizers.length > 0 ? 'calendar.readyToLog' : 'calendar.empty')}
    >
      {groups.length === 0 && (
        <Button
          variant="slim"
          icon="plus"
          label={t('group.add')}
          onPress={() => stack.navigate('groupEditor', {})}
        />
      )}
      {groups.length > 0 && fertilizers.length === 0 && (
        <Button
          variant="slim"
          icon="plus"
          label={t('fertilizer.add')}
          onPress={() => stack.navigate('fertilizerEditor', {})}
        />
      )}
    </EmptyState>
  );
}
