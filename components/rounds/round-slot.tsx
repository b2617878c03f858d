import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useHeldRounds } from '@/hooks/stores/held-rounds';
import { themedStyles } from '@/hooks/themed-styles';
import { cyclesOn } from '@/lib/rules/due-date';
import type { Round } from '@/lib/rules/rounds';
import { formatNextDue, formatRoundTitle, nameGroups } from '@/lib/text/format';

import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  children: ReactNode;
  round: Round;
  testID: string;
}

/** The place of a round's card. After Done it shows what was logged, at the card's size and with no button. */
export function RoundSlot({ children, round, testID }: Props): ReactElement {
  const [height, setHeight] = useState<number>();
  const logged = useHeldRounds(({ held }) =>
    held.some((entry) => entry.logged && entry.round.key === round.key),
  );
  return (
    <View testID={testID} onLayout={({ nativeEvent }) => logged || setHeight(nativeEvent.layout.height)}>
      {logged ? <LoggedCard round={round} height={height} /> : children}
    </View>
  );
}

function LoggedCard({ round, height }: { round: Round; height?: number }): ReactElement {
  const styles = useStyles();
  const { t, dates } = useLocale();
  const timings = new Set(round.pairs.map(({ timing }) => timing));
  const nextDates = new Set(
    [...timings].flatMap((timing) => cyclesOn(timing, round.workDay, round.workDay) ?? []),
  );
  return (
    <Card style={[styles.card, { height }]} testID="logged">
      <Icon name="check-circle" tone="brand" size={44} />
      <Column fill gap="none">
        <Text variant="tag">{t('due.logged')}</Text>
        <Text variant="strong" numberOfLines={2}>
          {formatRoundTitle(t, round)}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {nameGroups(t, round.pairs)}
        </Text>
        <Text variant="detail" tone="inkMuted" numberOfLines={2}>
          {formatNextDue(t, dates, [...nextDates].sort())}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.snug,
      paddingVertical: 0,
      overflow: 'hidden',
      backgroundColor: palette.well,
    },
  }),
);
