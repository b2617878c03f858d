import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useStack } from '@/hooks/routes';
import { parkSheet } from '@/hooks/stores/sheet';

import { Button } from '../ui/button';

interface Props {
  record: 'group' | 'fertilizer';
  name: string;
}

/** Leads to an editor. The sheet comes back afterwards, with the new record chosen. */
export function AddFromSheet({ record, name }: Props): ReactElement {
  const { t } = useLocale();
  const stack = useStack();

  function visitEditor(): void {
    parkSheet();
    stack.navigate(`${record}Editor`, { fromSheet: true, name });
  }

  return (
    <Button
      variant="link"
      icon="plus"
      label={t('common.add')}
      spokenLabel={t(`${record}.add`)}
      onPress={visitEditor}
      testID={`sheet-add-${record}`}
    />
  );
}
