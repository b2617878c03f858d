import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useVisitEditor } from '@/hooks/set-aside-sheet';

import { Button } from '../ui/button';

interface Props {
  record: 'group' | 'fertilizer';
  name: string;
}

export function AddFromSheet({ record, name }: Props): ReactElement {
  const { t } = useLocale();
  const visitEditor = useVisitEditor();
  return (
    <Button
      variant="link"
      icon="plus"
      label={t('common.add')}
      spokenLabel={t(`${record}.add`)}
      onPress={() => visitEditor(record, name)}
      testID={`sheet-add-${record}`}
    />
  );
}
