import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGardenState } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import type { Draft } from '@/hooks/stores/form';
import { useToday } from '@/hooks/stores/now';
import { closeSheet } from '@/hooks/stores/sheet';
import { useForm } from '@/hooks/use-form';
import { usePairControls } from '@/hooks/use-pair-controls';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { chosenPairs, putOff, type LaterForm } from '@/lib/actions/put-off';
import { formatRoundTitle, nameFirst } from '@/lib/format';
import { isPaused } from '@/lib/reminders/days';
import { laterRange, possibleDelays } from '@/lib/reminders/later';
import { chosenGroups } from '@/lib/targets';

import { FormSheet } from '../forms/form-sheet';
import { FutureDateField } from '../forms/future-date-field';
import { GroupPicker } from '../forms/group-picker';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

/** Puts off or stops a round, some of its groups, or all of one group's fertilizers. */
export function LaterSheet({ draft }: { draft: Draft<LaterForm> }): ReactElement {
  const { t, dates } = useLocale();
  const { groups } = useGardenState();
  const today = useToday();
  const controls = usePairControls(closeSheet);
  const toasts = useResultToasts();
  const { values, original, problems, change, problem, submit } = useForm(draft, putOff, (result) => {
    closeSheet();
    toasts.putOff(result);
  });
  const pairs = chosenPairs(values);

  return (
    <FormSheet
      title={t('later.title')}
      draft={draft}
      foot={
        <Text variant="strongDetail">
          {nameFirst(
            t,
            chosenGroups(
              pairs.map(({ groupId }) => groupId),
              groups,
            ),
            ({ name }) => name,
          ) || t('problem.groupMissing')}
        </Text>
      }
      saveLabel={t('later.useDate')}
      onSave={values.date === null ? undefined : submit}
    >
      <Subject pairs={values.pairs} />
      {original.groupIds.length > 1 && (
        <GroupPicker
          closed
          groups={chosenGroups(original.groupIds, groups)}
          value={values.groupIds}
          original={original.groupIds}
          problem={problem('groupIds')}
          onChange={change}
        />
      )}
      {possibleDelays(pairs.length > 0 ? pairs : values.pairs, today).map(
        ({ delay, dates: [first = today, second] }) => (
          <Card
            key={delay}
            variant="row"
            onPress={() => submit(delay)}
            style={styles.choice}
            testID={`later-${delay}`}
          >
            <Text variant="label" tone="brand">
              {t(`later.${delay}`)}
            </Text>
            <Text variant="detail">
              {second ? t('later.from', { date: dates.withWeekday(first) }) : dates.withWeekday(first)}
            </Text>
          </Card>
        ),
      )}
      <FutureDateField
        {...laterRange(today, pairs[0]?.nextDueDate)}
        label={t('later.otherDate')}
        value={values.date}
        problem={problems.date}
        onChange={(date) => change({ date })}
        testID="field-later-date"
      />
      <Row wrap>
        {pairs.some((pair) => pair.chosen) && (
          <Button
            variant="link"
            icon="undo"
            label={t('later.undo')}
            onPress={() => controls.bringBack(pairs)}
            testID="later-undo"
          />
        )}
        <Button
          variant="link"
          icon="bell-off-outline"
          label={t('later.stop')}
          disabled={pairs.length === 0}
          onPress={() => controls.stop(pairs)}
          testID="stop-reminding"
        />
      </Row>
    </FormSheet>
  );
}

function Subject({ pairs }: Pick<LaterForm, 'pairs'>): ReactElement | null {
  const { t, dates } = useLocale();
  const { remindersEnabled, pausedUntil } = useGardenState().settings;
  const today = useToday();
  const [first] = pairs;
  if (!first) return null;
  const oneRound = pairs.every(({ mix }) => mix === first.mix);
  return (
    <Column gap="none">
      <Text variant="strong">
        {oneRound ? formatRoundTitle(t, first) : t('later.wholeGroup', { group: first.groupName })}
      </Text>
      {!remindersEnabled && <Text variant="strongDetail">{t('later.remindersOff')}</Text>}
      {remindersEnabled && isPaused(pausedUntil, today) && (
        <Text variant="strongDetail">{t('later.paused', { date: dates.full(pausedUntil) })}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
