import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_TEXT_SCALE, SPACE, STROKE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useGardenState, useSteady } from '@/hooks/garden-state';
import { useFeedingCounts } from '@/hooks/queries';
import { useStack } from '@/hooks/routes';
import { useToday } from '@/hooks/stores/now';
import { duePairsOn } from '@/lib/rules/due-pairs';
import { countRounds, type Stretch } from '@/lib/rules/forecast';
import { addDays, firstOfMonth, monthWeeks, type LocalDate } from '@/lib/time/dates';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { DayCell } from './day-cell';

export function MonthGrid(): ReactElement {
  const { t, dates, firstWeekday } = useLocale();
  const stack = useStack();
  const openDay = (date: LocalDate): void => stack.navigate('dayDetail', { date });
  const today = useToday();
  // Null follows today, so that the grid turns over at the end of the month.
  const [chosenMonth, setChosenMonth] = useState<LocalDate | null>(null);
  const month = chosenMonth ?? firstOfMonth(today);
  const counts = useFeedingCounts(month);
  const weeks = monthWeeks(month, firstWeekday);
  const stretch: Stretch = [month, addDays(firstOfMonth(month, 1), -1)];
  const { next, expected } = useGardenState(
    useSteady((state) => countRounds(duePairsOn(state, today), today, stretch)),
  );

  return (
    <Column gap="none">
      <Row wrap gap="none" style={styles.head}>
        <Text role="heading" aria-live="polite" variant="heading" testID="month" style={styles.month}>
          {dates.month(month)}
        </Text>
        <Row gap="none" style={styles.controls}>
          <IconButton
            repeats
            icon="chevron-left"
            label={t('calendar.previousMonth')}
            onPress={() => setChosenMonth(firstOfMonth(month, -1))}
            testID="previous-month"
          />
          <Button
            variant="link"
            label={t('calendar.today')}
            onPress={() => setChosenMonth(null)}
            testID="today"
          />
          <IconButton
            repeats
            icon="chevron-right"
            label={t('calendar.nextMonth')}
            onPress={() => setChosenMonth(firstOfMonth(month, 1))}
            testID="next-month"
          />
        </Row>
      </Row>
      <Card style={styles.grid}>
        <View aria-hidden testID="weekdays" style={styles.week}>
          {/* The second week is always whole. */}
          {weeks[1]?.map((date, weekday) => (
            <Text
              key={weekday}
              variant="tag"
              tone="inkMuted"
              maxFontSizeMultiplier={ROW_TEXT_SCALE}
              style={styles.weekday}
            >
              {dates.weekday(date ?? month)}
            </Text>
          ))}
        </View>
        {weeks.map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map((date, weekday) =>
              date === null ? (
                <View key={weekday} style={styles.noDay} />
              ) : (
                <DayCell
                  key={weekday}
                  date={date}
                  isToday={date === today}
                  feedings={counts?.[date] ?? 0}
                  rounds={next[date] ?? 0}
                  expected={expected[date] ?? 0}
                  onOpen={openDay}
                />
              ),
            )}
          </View>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { marginRight: -SPACE.snug },
  // As wide as the longest month, so that the arrows stay under the thumb from one month to the next.
  month: { minWidth: 162, flexGrow: 1000 },
  // The month takes the spare room beside them, so these spread out only on a line of their own.
  controls: { flexGrow: 1, justifyContent: 'space-between' },
  grid: { gap: 0, padding: 0 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACE.hair, textAlign: 'center', letterSpacing: 0 },
  // The margin stands for a day's border, so that the columns line up.
  noDay: { flex: 1, marginHorizontal: STROKE.fine },
});
