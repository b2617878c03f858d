import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type FlatList } from 'react-native';

import { DueRow } from '@/components/calendar/due-row';
import { FirstSteps } from '@/components/calendar/first-steps';
import { MonthGrid } from '@/components/calendar/month-grid';
import { RoundRow } from '@/components/calendar/round-row';
import { LogButton } from '@/components/feeding/log-button';
import { OfferCard } from '@/components/reminders/offer-card';
import { StatusLine } from '@/components/reminders/status-line';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useDueOverview } from '@/hooks/queries';
import { useStack } from '@/hooks/routes';
import { useToday } from '@/hooks/stores/now';
import { useReminderStore } from '@/hooks/stores/reminders';
import { useFeedingSheet } from '@/hooks/use-feeding-sheet';
import { useLocale } from '@/hooks/use-locale';
import { dueRounds, type Round } from '@/lib/due';
import type { DuePair } from '@/lib/model';

type Item = Round | DuePair;

interface Props {
  /** Set where the Calendar lies over an editor, in place of being a tab. */
  onBack?: () => void;
}

export function CalendarScreen({ onBack }: Props): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const { log } = useFeedingSheet();
  const today = useToday();
  const overview = useDueOverview(today);

  const list = useRef<FlatList<Item>>(null);
  const [dueSoonTop, setDueSoonTop] = useState<number | null>(null);
  const focused = useIsFocused();
  const revealDueSoon = useReminderStore((state) => state.revealDueSoon);
  useEffect(() => {
    if (!revealDueSoon || !focused || dueSoonTop === null || !overview) return;
    list.current?.scrollToOffset({ offset: dueSoonTop, animated: false });
    useReminderStore.setState({ revealDueSoon: false });
  }, [revealDueSoon, focused, dueSoonTop, overview]);

  if (!overview) return <Screen onBack={onBack} />;
  const { dueSoon, hasFeedings, offer } = overview;

  return (
    <Screen onBack={onBack}>
      <List<Item>
        ref={list}
        underButton
        testID="calendar"
        contentContainerStyle={styles.list}
        data={[...dueRounds(dueSoon, today), ...dueSoon]}
        keyExtractor={(item) => JSON.stringify([item.fertilizerId, 'groupId' in item && item.groupId])}
        renderItem={({ item }) =>
          'groupId' in item ? <DueRow pair={item} onLog={log} /> : <RoundRow round={item} onLog={log} />
        }
        ListHeaderComponent={
          <>
            <Column
              gap="gutter"
              style={styles.top}
              onLayout={({ nativeEvent }) => setDueSoonTop(nativeEvent.layout.height)}
            >
              {!hasFeedings && <FirstSteps />}
              {offer !== null && <OfferCard offer={offer} />}
              <MonthGrid onOpenDay={(date) => stack.navigate('dayDetail', { date })} />
            </Column>
            {hasFeedings && (
              <Column>
                <Text role="heading" variant="title" testID="due-heading">
                  {t('due.heading')}
                </Text>
                <StatusLine />
                {dueSoon.length === 0 && <Text tone="inkMuted">{t('due.empty')}</Text>}
              </Column>
            )}
          </>
        }
      />
      <LogButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  top: { paddingTop: SPACE.snug, paddingBottom: SPACE.gutter },
});
