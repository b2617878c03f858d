import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useGardenState, useSteady } from '@/hooks/garden-state';
import { useToday } from '@/hooks/stores/now';
import { summarizeGroup } from '@/lib/rules/group-summary';
import type { Group } from '@/lib/rules/model';
import { joinFacts } from '@/lib/text/format';

import { DueDate } from '../due-date';
import { ResumeButton } from '../pauses/resume-button';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { Swatch } from '../ui/swatch';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  group: Group;
  onOpen: (id: string) => void;
}

export function GroupRow({ group, onOpen }: Props): ReactElement {
  const { t, dates } = useLocale();
  const today = useToday();
  const { lastFedDate, nextDueDate, standing } = useGardenState(
    useSteady((state) => summarizeGroup(state, group, today)),
  );
  const { id, name, plantCount, pausedUntil } = group;
  return (
    <Card variant={standing ? 'quiet' : 'row'} style={styles.card}>
      <Touchable onPress={() => onOpen(id)} style={styles.summary} testID="group-row">
        <Row>
          <Swatch color={group.color} />
          <Text variant="heading" verbatim>
            {name}
          </Text>
        </Row>
        <Text variant="detail" tone="inkMuted">
          {joinFacts(
            plantCount === null ? '' : t('count.plants', { count: plantCount }),
            lastFedDate === null
              ? t('group.neverFed')
              : t('group.lastFed', { date: dates.short(lastFedDate) }),
          )}
        </Text>
        {standing && (
          <Text variant="strongDetail" tone="inkMuted">
            {standing === 'paused'
              ? t('pause.until', { date: dates.short(pausedUntil ?? today) })
              : t(`group.${standing}`)}
          </Text>
        )}
        {nextDueDate && <DueDate labelled dueDate={nextDueDate} />}
      </Touchable>
      {standing === 'paused' && (
        <ResumeButton target={[id]} spokenLabel={`${t('pause.resume')}: ${name}`} testID="resume-group" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 0,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 190, padding: SPACE.snug },
});
