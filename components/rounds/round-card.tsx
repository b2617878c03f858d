import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useToday } from '@/hooks/stores/now';
import { themedStyles } from '@/hooks/themed-styles';
import { FEW_GROUPS, formatRoundTitle, nameGroups } from '@/lib/format';

import { DueDate } from '../due-date';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Swatch } from '../ui/swatch';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { RoundButtons, type RoundProps } from './round-buttons';

const NAMED_WHILE_FOLDED = 2;

export function RoundCard({ round, actions }: RoundProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const today = useToday();
  const [expanded, setExpanded] = useState(false);

  const { pairs } = round;
  const title = formatRoundTitle(t, round);
  const urged = round.workDay === today;
  const folds = pairs.length > FEW_GROUPS;

  return (
    <Card variant={urged ? 'raised' : 'row'} style={styles.card} testID="round">
      <Row gap="none">
        <Touchable onPress={() => actions.open(pairs)} style={[styles.line, styles.head]} testID="log-round">
          <Text variant="strong">{title}</Text>
          {urged && <Icon name="chevron-right" />}
        </Touchable>
        {!urged && (
          <IconButton
            icon="bell-sleep-outline"

            label={t('due.laterOf', { round: title })}
            onPress={() => actions.later(round)}
            testID="remind-later"
          />
        )}
      </Row>
      {folds && (
        <Touchable
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={styles.line}
          testID="expand-round"
        >
          <Row wrap fill gap="none" style={styles.line}>
            <Text variant="strongDetail">{nameGroups(t, pairs, NAMED_WHILE_FOLDED)}</Text>
            <DueDate dueDate={round.dueDate} />
          </Row>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      )}
      {(expanded || !folds) &&
        pairs.map((pair, index) => (
          <Touchable
            key={pair.groupId}
            onPress={() => actions.open([pair])}
            style={[styles.line, styles.pair, (folds || index > 0) && styles.ruled]}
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
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACE.snug + SPACE.hair },
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACE.snug,
    },
    head: { flex: 1 },
    pair: { flexWrap: 'wrap', alignContent: 'center', paddingVertical: SPACE.hair },
    ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.rule },
    name: { flexShrink: 1 },
  }),
);
