import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import type { Form } from '@/hooks/use-form';
import { MONTHS } from '@/lib/rules/choices';
import type { Group } from '@/lib/rules/model';

import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import { InView } from '../ui/in-view';
import { Row } from '../ui/layout';
import { Opener } from '../ui/opener';
import { Text } from '../ui/text';

interface Props {
  form: Form<Pick<Group, 'feedingMonths'>>;
}

export function MonthsField({ form: { values, problem, change } }: Props): ReactElement {
  const { t, dates, language } = useLocale();
  const [open, setOpen] = useState(false);
  const chosen = values.feedingMonths ?? MONTHS;
  const label = t('months.label');
  const shown = values.feedingMonths ? dates.months(chosen) || t('months.none') : t('months.allYear');

  function toggle(tapped: number): void {
    const months = MONTHS.filter((month) => chosen.includes(month) !== (month === tapped));
    change({ feedingMonths: months.length === MONTHS.length ? null : months });
  }

  return (
    <Field label={label} problem={problem('feedingMonths')}>
      <Opener
        label={`${label}: ${shown}`}
        shown={shown}
        open={open}
        onPress={() => setOpen(!open)}
        testID="feeding-months"
      />
      {open && (
        <InView>
          <Row wrap role="group" aria-label={label} gap="hair" style={styles.months}>
            {MONTHS.map((month) => (
              <Chip
                key={month}
                role="checkbox"
                label={dates.monthName(month)}
                selected={chosen.includes(month)}
                onPress={() => toggle(month)}
                style={[styles.month, language === 'hi' && styles.longMonth]}
                testID={`month-${month}`}
              />
            ))}
          </Row>
          <Text variant="detail" tone="inkMuted">
            {t('months.hint')}
          </Text>
        </InView>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  months: { paddingVertical: SPACE.hair },
  month: { flexGrow: 1, minWidth: '23%' },
  // Hindi's names are written out, so three fill a row.
  longMonth: { minWidth: '31%' },
});
