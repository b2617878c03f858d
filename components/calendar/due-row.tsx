import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useReminderStore } from '@/hooks/stores/reminders';
import { useLocale } from '@/hooks/use-locale';
import type { FeedingPrefill } from '@/lib/feeding-draft';
import type { DuePair } from '@/lib/model';

import { DueDate } from '../due-date';
import { PostponedNote } from '../reminders/postponed-note';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Swatch } from '../ui/swatch';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  pair: DuePair;
  onLog: (prefill: FeedingPrefill) => void;
}

export function DueRow({ pair, onLog }: Props): ReactElement {
  const { t } = useLocale();
  const name = t('common.pair', { group: pair.groupName, fertilizer: pair.fertilizerName });
  return (
    <Card variant="row" style={styles.card}>
      <Touchable
        testID="due-row"
        onPress={() => onLog({ fertilizerId: pair.fertilizerId, groupIds: [pair.groupId] })}
        style={styles.summary}
      >
        <Row>
          <Swatch color={pair.color} />
          <Text variant="strong">{name}</Text>
        </Row>
        <DueDate date={pair.nextDueDate} wording="due.on" />
        <PostponedNote nextDueDate={pair.nextDueDate} remindOn={pair.remindOn} />
      </Touchable>
      <IconButton
        icon="bell-sleep-outline"
        label={t('due.options', { pair: name })}
        onPress={() => useReminderStore.setState({ postponing: pair })}
        testID="remind-later"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  summary: { flex: 1, padding: SPACE.snug, paddingRight: 0 },
});
