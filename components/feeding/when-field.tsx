import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useToday } from '@/hooks/stores/now';
import type { Form } from '@/hooks/use-form';
import type { FeedingDraft } from '@/lib/forms/feeding-draft';
import { addDays, latest } from '@/lib/time/dates';

import { Chip, useChipStyles } from '../ui/chip';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { SystemPicker } from '../ui/system-picker';
import { Text } from '../ui/text';

export function WhenField({ form: { values, problem, change } }: { form: Form<FeedingDraft> }): ReactElement {
  const chipStyles = useChipStyles();
  const { t, dates } = useLocale();
  const today = useToday();
  const { date, time } = values;
  const days = { today, yesterday: addDays(today, -1) };
  const isOther = !Object.values(days).includes(date);

  return (
    <Field label={t('feeding.when')} problem={problem('date') ?? problem('time')}>
      <Row wrap gap="hair">
        <Row wrap gap="hair" role="radiogroup" aria-label={t('feeding.date')} style={styles.days}>
          {(['today', 'yesterday'] as const).map((day) => (
            <Chip
              key={day}
              role="radio"
              label={t(`calendar.${day}`)}
              selected={date === days[day]}
              onPress={() => change({ date: days[day] })}
              testID={`date-${day}`}
            />
          ))}
        </Row>
        <SystemPicker
          mode="date"
          label={t('feeding.date')}
          value={date}
          shown={dates.withWeekday(date)}
          max={latest(today, values.savedDate)}
          onChange={(chosen) => change({ date: chosen })}
          testID="field-date"
        >
          <View style={[chipStyles.frame, isOther && chipStyles.selected, styles.target]}>
            <Icon name="calendar" size={20} />
            {isOther && <Text variant="strongDetail">{dates.withWeekday(date)}</Text>}
          </View>
        </SystemPicker>
        <SystemPicker
          mode="time"
          label={t('feeding.time')}
          value={time}
          shown={dates.time(time)}
          onChange={(chosen) => change({ time: chosen })}
          testID="field-time"
        >
          <View style={[styles.target, styles.time]}>
            <Text variant="strongDetail" tone="brand">
              {dates.time(time)}
            </Text>
          </View>
        </SystemPicker>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { maxWidth: '100%' },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  time: { justifyContent: 'center', paddingLeft: SPACE.hair },
});
