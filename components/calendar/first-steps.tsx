import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useGardenState } from '@/hooks/garden-state';
import { useStack } from '@/hooks/routes';
import { useSheets } from '@/hooks/use-sheets';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** The Calendar's empty state, with a button for the next step. */
export function FirstSteps(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const sheets = useSheets();
  const missing = useGardenState(({ groups, fertilizers }) =>
    groups.length === 0 ? 'group' : fertilizers.length === 0 && 'fertilizer',
  );
  return (
    <EmptyState icon="watering-can" message={t(missing ? 'calendar.empty' : 'calendar.readyToLog')}>
      <Button
        variant="slim"
        icon="plus"
        label={t(missing ? `${missing}.add` : 'feeding.log')}
        onPress={() => (missing ? stack.navigate(`${missing}Editor`, {}) : sheets.log({}))}
        testID="first-step"
      />
    </EmptyState>
  );
}
