import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/contexts/locale';
import { useSettings, useWholeState } from '@/hooks/garden-state';
import type { Draft } from '@/hooks/stores/form';
import { useToday } from '@/hooks/stores/now';
import { closeSheet } from '@/hooks/stores/sheet';
import { useForm } from '@/hooks/use-form';
import { usePairControls } from '@/hooks/use-pair-controls';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { moveNextFeeding } from '@/lib/actions/next-feeding';
import { moveProblems, outcomeOf, pairsIn, type NextFeedingForm } from '@/lib/forms/next-feeding';
import type { PairRows } from '@/lib/rules/due-date';
import { formatNextDue } from '@/lib/text/format';
import type { LocalDate } from '@/lib/time/dates';

import { FormSheet } from '../forms/form-sheet';
import { Remark } from '../forms/remark';
import { TargetFields } from '../forms/target-fields';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { OtherDate, Shortcuts } from './move-options';
import { MoveSubject } from './move-subject';
import { PauseChoices } from './pause-choices';

/** Chooses the day of any feeding: a round's, a pair's, or a first one. */
export function NextFeedingSheet({ draft }: { draft: Draft<NextFeedingForm> }): ReactElement {
  const { t } = useLocale();
  const state = useWholeState();
  const today = useToday();
  const toasts = useResultToasts();
  const { stop } = usePairControls(closeSheet);
  const [pausing, setPausing] = useState(false);
  const form = useForm(
    draft,
    moveNextFeeding,
    (moved) => {
      closeSheet();
      toasts.moved(moved);
    },
    (values) => moveProblems(values, state, today),
  );
  const { planning, wholeDay, date } = form.values;
  const pairs = pairsIn(form.values, state);
  const running = pairs.map(({ schedule }) => schedule).filter(({ enabled }) => enabled);
  // A day that was tapped on the Calendar needs no shortcuts.
  const dayIsGiven = form.original.date !== null;
  const saves = !pausing && (planning || date !== null);

  return (
    <FormSheet
      tall={planning}
      title={t('next.title')}
      draft={draft}
      foot={
        saves && date !== null && pairs.length > 0 && <Result pairs={pairs} date={date} planning={planning} />
      }
      onSave={saves ? () => form.submit() : undefined}
    >
      {pausing ? (
        <PauseChoices pairs={pairs} onBack={() => setPausing(false)} />
      ) : (
        <>
          {planning ? <TargetFields form={form} /> : <MoveSubject form={form} />}
          <Remark
            wording="switchesOn"
            groups={pairs.filter(({ schedule }) => !schedule.enabled).map(({ group }) => group)}
          />
          {!dayIsGiven && (
            // With every group unticked the rows stay, and a tap says what is missing.
            <Shortcuts
              form={form}
              pairs={pairs.length > 0 || planning ? pairs : pairsIn(form.original, state)}
            />
          )}
          <OtherDate form={form} pairs={pairs} label={t(planning ? 'feeding.date' : 'next.otherDate')} />
          {!planning && (
            <Row wrap gap="none" style={styles.further}>
              <Button
                variant="link"
                icon="pause"
                label={t('next.pause')}
                disabled={pairs.length === 0}
                onPress={() => setPausing(true)}
                testID="open-pause"
              />
              <Button
                variant="link"
                icon="bell-off-outline"
                label={t('later.stop')}
                disabled={wholeDay || running.length === 0}
                onPress={() => stop(running)}
                testID="stop-reminding"
              />
            </Row>
          )}
        </>
      )}
    </FormSheet>
  );
}

function Result({
  pairs,
  date,
  planning,
}: {
  pairs: PairRows[];
  date: LocalDate;
  planning: boolean;
}): ReactElement {
  const { t, dates } = useLocale();
  const { dueDates } = outcomeOf({ on: date }, pairs, useSettings(), useToday());
  const replaced = pairs.filter(({ schedule }) => planning && (schedule.nextDueDate ?? date) !== date);
  return (
    <>
      <Remark wording="replacesDueDate" groups={replaced.map(({ group }) => group)} />
      <Text variant="strongDetail" testID="next-due">
        {formatNextDue(t, dates, dueDates) || t('feeding.noSharedMonth')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  further: { justifyContent: 'space-between' },
});
