import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';

import { Button } from './ui/button';

interface Props {
  record: 'group' | 'fertilizer';
  onPress: () => void;
}

/** The button in a tab's title bar. */
export function AddButton({ record, onPress }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Button
      variant="outlined"
      icon="plus"
      label={t('common.add')}
      spokenLabel={t(`${record}.add`)}
      onPress={onPress}
      testID={`add-${record}`}
    />
  );
}
