import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/contexts/locale';
import { useWholeState } from '@/hooks/garden-state';
import { useOtherFeedings } from '@/hooks/queries';
import { useToday } from '@/hooks/stores/now';
import type { Form } from '@/hooks/use-form';
import { chosenFertilizer, type FeedingDraft, type DosedGroups } from '@/lib/forms/feeding-draft';
import { previewFeeding, RESTS } from '@/lib/forms/feeding-preview';
import { groupsLeftOut, toggleGroups } from '@/lib/forms/targets';
import { formatMix, formatNextDue, joinFacts } from '@/lib/text/format';

import { Remark } from '../forms/remark';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  form: Form<FeedingDraft>;
  feedings: DosedGroups[];
}

/** Sums up all that Save writes, and what that does to the due dates. */
export function FeedingOutcome({
  form: { values: draft, original, change },
  feedings,
}: Props): ReactElement | null {
  const { t, dates } = useLocale();
  const today = useToday();
  const state = useWholeState();
  const others = useOtherFeedings(draft);
  const fertilizer = chosenFertilizer(draft, state);
  if (!fertilizer) return null;

  const preview = previewFeeding(draft, fertilizer, state, today, others);
  const atRest = RESTS.flatMap((rest) => preview[rest]);
  const doses = joinFacts(
    ...feedings.map(({ dose, groups }) => formatMix(t, fertilizer.name, dose, groups)),
    draft.date !== today && dates.withWeekday(draft.date),
  );
  const due =
    formatNextDue(t, dates, preview.dueDates) || (preview.undated && t(`feeding.${preview.undated}`));

  // The warnings come first, since at a large text size only the first lines show without scrolling.
  return (
    <>
      {atRest.length > 0 && (
        <Row wrap gap="none" style={styles.atRest}>
          <View style={styles.remarks}>
            {RESTS.map((rest) => (
              <Remark key={rest} wording={rest} groups={preview[rest]} />
            ))}
          </View>
          <Button
            variant="link"
            label={t('feeding.leaveOut')}
            onPress={() => change({ groupIds: toggleGroups(draft.groupIds, atRest, state.groups) })}
            testID="leave-out-resting"
          />
        </Row>
      )}
      <Remark wording="answersEarly" groups={preview.answeredEarly} />
      <Remark wording="alreadyFed" groups={preview.alreadyFed} />
      <Text variant="detail" testID="what-is-saved">
        {feedings.length > 1 ? `${t('feeding.split', { total: feedings.length })} ${doses}` : doses}
      </Text>
      <Remark wording="leftOut" groups={groupsLeftOut(draft.groupIds, original.groupIds, state.groups)} />
      {due && (
        <Text variant="strongDetail" testID="next-due">
          {due}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  atRest: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  remarks: { flexGrow: 1, flexShrink: 1, flexBasis: 160, alignSelf: 'center' },
});
