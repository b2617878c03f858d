import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useToday } from '@/hooks/stores/now';
import { themedStyles } from '@/hooks/themed-styles';
import { FEW_GROUPS, formatRoundTitle, nameGroups } from '@/lib/text/format';

import { DueDate } from '../due-date';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Swatch } from '../ui/swatch';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { RoundButtons, type RoundProps } from './round-buttons';
import { RoundSlot } from './round-slot';

const NAMED_WHILE_FOLDED = 2;

export function RoundCard({ round, actions }: RoundProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const [expanded, setExpanded] = useState(false);

  const { pairs } = round;
  const title = formatRoundTitle(t, round);
  const urged = round.workDay === useToday();
  const folds = pairs.length > FEW_GROUPS;

  const card = (
    <Card variant={urged ? 'raised' : 'row'} style={styles.card}>
      <Row wrap gap="none" style={styles.head}>
        <Touchable onPress={() => actions.open(pairs)} style={styles.title} testID="log-round">
          <Text variant="strong">{title}</Text>
          {urged && <Icon name="pencil" tone="brand" size={16} />}
        </Touchable>
        {!urged && (
          <Button
            variant="link"
            label={t('due.later')}
            spokenLabel={t('due.laterOf', { round: title })}
            onPress={() => actions.later(round)}
            testID="remind-later"
          />
        )}
      </Row>
      {folds && (
        <Touchable
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={[styles.line, styles.fold]}
          testID="expand-round"
        >
          <Text variant="strongDetail" style={styles.names}>
            {nameGroups(t, pairs, NAMED_WHILE_FOLDED)}
          </Text>
          <DueDate dueDate={round.dueDate} />
          <Text variant="label" tone="brand">
            {expanded ? t('common.hide') : t('common.showAll', { total: pairs.length })}
          </Text>
        </Touchable>
      )}
      {(expanded || !folds) &&
        pairs.map((pair, index) => (
          <Touchable
            key={pair.groupId}
            onPress={() => actions.open([pair])}
            style={[styles.line, (folds || index > 0) && styles.ruled]}
            testID="due-row"
          >
            <Row style={styles.name}>
              <Swatch color={pair.color} />
              <Text variant="strongDetail">{pair.groupName}</Text>
            </Row>
            <DueDate dueDate={pair.dueDate} />
          </Touchable>
        ))}
      {urged && <RoundButtons round={round} actions={actions} />}
    </Card>
  );
  return (
    <RoundSlot round={round} testID="round">
      {card}
    </RoundSlot>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACE.snug + SPACE.hair },
    head: { justifyContent: 'flex-end' },
    title: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 180,
      paddingVertical: SPACE.hair,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.snug,
    },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACE.snug,
      paddingVertical: SPACE.hair,
    },
    fold: { paddingTop: 0, paddingBottom: SPACE.snug },
    names: { width: '100%' },
    ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.rule },
    name: { flexShrink: 1 },
  }),
);
