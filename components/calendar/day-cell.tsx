import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, ROW_TEXT_SCALE, SPACE, STROKE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { themedStyles } from '@/hooks/themed-styles';
import { dateParts, type LocalDate } from '@/lib/time/dates';

import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  date: LocalDate;
  isToday: boolean;
  feedings: number;
  rounds: number;
  /** Repeats, which get a fainter ring. */
  expected: number;
  onOpen: (date: LocalDate) => void;
}

export function DayCell({ date, isToday, feedings, rounds, expected, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { t, dates } = useLocale();
  const spoken = [
    dates.full(date),
    isToday && t('calendar.today'),
    feedings > 0 && t('count.feedings', { count: feedings }),
    rounds > 0 && t('count.rounds', { count: rounds }),
    expected > 0 && t('count.expected', { count: expected }),
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      testID={`day-${date}`}
      onPress={() => onOpen(date)}
      style={[styles.cell, isToday && styles.today]}
    >
      <Text
        variant={isToday ? 'label' : 'strongDetail'}
        maxFontSizeMultiplier={ROW_TEXT_SCALE}
        style={styles.number}
      >
        {dateParts(date)[2]}
      </Text>
      {feedings === 1 && <View testID="feeding-dot" style={[styles.mark, styles.dot]} />}
      {feedings > 1 && (
        <View testID="feeding-count" style={[styles.mark, styles.badge]}>
          <Text variant="tag" tone="onBrand" maxFontSizeMultiplier={ROW_TEXT_SCALE} style={styles.count}>
            {feedings}
          </Text>
        </View>
      )}
      {rounds + expected > 0 && (
        <View testID="due-mark" style={[styles.ring, rounds === 0 && styles.faint]} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      // Seven days must fit the narrowest phone.
      minWidth: 0,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'flex-start',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: 2,
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.control,
      borderColor: 'transparent',
    },
    today: { borderColor: palette.brand, backgroundColor: palette.well },
    // It fills its line, so that the marks share the next.
    number: { width: '100%', textAlign: 'center' },
    ring: {
      width: 12,
      height: 12,
      marginVertical: 3,
      borderRadius: 6,
      borderWidth: STROKE.fine,
      borderColor: palette.ring,
    },
    faint: { borderWidth: 1, borderColor: palette.inkMuted },
    mark: { borderRadius: SPACE.gutter, backgroundColor: palette.brand },
    dot: { width: 10, height: 10, marginVertical: SPACE.hair },
    badge: { minWidth: 18, alignItems: 'center', paddingHorizontal: SPACE.hair },
    count: { lineHeight: 18, letterSpacing: 0 },
  }),
);
