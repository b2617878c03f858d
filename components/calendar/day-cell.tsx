import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, ROW_TEXT_SCALE, SPACE, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';
import { useLocale } from '@/hooks/use-locale';
import { dateParts } from '@/lib/dates';
import type { LocalDate } from '@/lib/model';

import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  date: LocalDate;
  isToday: boolean;
  feedings: number;
  onOpen: (date: LocalDate) => void;
}

export function DayCell({ date, isToday, feedings, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { t, showDate } = useLocale();
  const spoken = [
    showDate(date),
    isToday && t('calendar.today'),
    feedings > 0 && t('count.feedings', { count: feedings }),
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      testID={`day-${date}`}
      onPress={() => onOpen(date)}
      style={[styles.cell, isToday && styles.today]}
    >
      <Text variant={isToday ? 'label' : 'strongDetail'} maxFontSizeMultiplier={ROW_TEXT_SCALE}>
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
    </Touchable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      // Seven days must fit the narrowest phone.
      minWidth: 0,
      alignItems: 'center',
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.control,
      borderColor: 'transparent',
    },
    today: { borderColor: palette.brand, backgroundColor: palette.well },
    mark: { borderRadius: SPACE.gutter, backgroundColor: palette.brand },
    dot: { width: 10, height: 10, marginTop: SPACE.hair },
    badge: { minWidth: 18, alignItems: 'center', paddingHorizontal: SPACE.hair },
    count: { lineHeight: 18, letterSpacing: 0 },
  }),
);
