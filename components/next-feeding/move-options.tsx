import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useSettings } from '@/hooks/garden-state';
import { useToday } from '@/hooks/stores/now';
import type { Form } from '@/hooks/use-form';
import {
  choosableDates,
  outcomeOf,
  SHORTCUTS,
  type NextFeedingForm,
  type Shortcut,
} from '@/lib/forms/next-feeding';
import type { PairRows } from '@/lib/rules/due-date';
import { formatDateProblem } from '@/lib/text/format';

import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { InView } from '../ui/in-view';
import { Row } from '../ui/layout';
import { Refusal } from '../ui/refusal';
import { SystemPicker } from '../ui/system-picker';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  form: Form<NextFeedingForm, [Shortcut?]>;
  pairs: PairRows[];
}

/** The shortcuts that would move any of the pairs, each with the due date that it really gives. */
export function Shortcuts({ form, pairs }: Props): ReactElement[] {
  const { t, dates } = useLocale();
  const settings = useSettings();
  const today = useToday();
  const { wholeDay, planning } = form.values;
  // A skip would move each round by a cycle of its own, which one row cannot show.
  const offered =
    wholeDay || planning ? (['tomorrow', 'inThreeDays'] as const) : ([...SHORTCUTS, 'backToCycle'] as const);

  return offered.flatMap((shortcut) => {
    const {
      moved,
      dueDates: [first, second],
    } = outcomeOf(shortcut, pairs, settings, today);
    if (moved.length === 0) return [];
    const date = first && dates.withWeekday(first);
    return (
      <Touchable
        key={shortcut}
        onPress={() => form.submit(shortcut)}
        testID={shortcut === 'backToCycle' ? 'back-to-cycle' : `later-${shortcut}`}
      >
        <Option label={t(date ? `next.${shortcut}` : 'next.remove')}>
          {date && <Text variant="detail">{second ? t('next.from', { date }) : date}</Text>}
        </Option>
      </Touchable>
    );
  });
}

export function OtherDate({
  form: { values, problems, refusals, change },
  pairs,
  label,
}: Props & { label: string }): ReactElement {
  const { t, dates } = useLocale();
  const range = choosableDates(pairs, useSettings(), useToday());
  const shown = values.date === null ? t('common.chooseDate') : dates.withWeekday(values.date);
  return (
    <>
      <SystemPicker
        {...range}
        mode="date"
        label={label}
        value={values.date}
        shown={shown}
        onChange={(date) => change({ date })}
        testID="field-later-date"
      >
        <Option label={label}>
          <Row>
            {values.date !== null && <Text variant="strongDetail">{shown}</Text>}
            <Icon name="calendar" size={20} />
          </Row>
        </Option>
      </SystemPicker>
      {problems.date && (
        <InView key={refusals}>
          <Refusal>{formatDateProblem(t, dates, problems.date, range)}</Refusal>
        </InView>
      )}
    </>
  );
}

function Option({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Card variant="row" style={styles.option}>
      <Text variant="label" tone="brand">
        {label}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.snug,
  },
});
