import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useDueSoonRequest } from '@/hooks/stores/due-soon';
import { isUrgent } from '@/lib/reminders/status';

import { StatusLine } from '../reminders/status-line';
import { Column } from '../ui/layout';
import { Refusal } from '../ui/refusal';
import { Text } from '../ui/text';

export function DueSoonHeading({ empty }: { empty: boolean }): ReactElement {
  const { t } = useLocale();
  const outdated = useDueSoonRequest((request) => request.outdated);
  return (
    <Column gap="hair" style={styles.heading}>
      <Text role="heading" variant="title" testID="due-heading">
        {t('due.heading')}
      </Text>
      {outdated && <Refusal>{t('due.outdated')}</Refusal>}
      <StatusLine shows={({ state }) => !isUrgent(state)} />
      {empty && <Text tone="inkMuted">{t('due.empty')}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.hair, paddingBottom: SPACE.snug },
});
