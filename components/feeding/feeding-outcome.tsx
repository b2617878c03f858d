import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_HEIGHT, TYPE_SIZE } from '@/constants/tokens';
import { useGardenState } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useOtherFeedings } from '@/hooks/queries';
import { useToday } from '@/hooks/stores/now';
import { chosenFertilizer, type FeedingDraft, type Portion } from '@/lib/feeding-draft';
import { previewFeeding } from '@/lib/feeding-preview';
import { formatMix, formatNextDue, joinFacts } from '@/lib/format';
import type { Fertilizer } from '@/lib/model';
import { groupsLeftOut } from '@/lib/targets';

import { Remark } from '../forms/remark';
import { Text } from '../ui/text';

interface Props {
  draft: FeedingDraft;
  original: FeedingDraft;
  portions: Portion[];
}

/** Sums up all that Save writes, and what that does to the due dates. */
export function FeedingOutcome(props: Props): ReactElement {
  const fertilizer = chosenFertilizer(props.draft, useGardenState());
  const ready = fertilizer && props.portions.some(({ groups }) => groups.length > 0);
  // Until then it holds the room, so that the first choice does not shift the sheet under the finger.
  return ready ? <Outcome {...props} fertilizer={fertilizer} /> : <View style={styles.twoLines} />;
}

function Outcome({
  draft,
  original,
  portions,
  fertilizer,
}: Props & { fertilizer: Fertilizer }): ReactElement {
  const { t, dates } = useLocale();
  const today = useToday();
  const state = useGardenState();
  const preview = previewFeeding(draft, fertilizer, state, today, useOtherFeedings(draft));
  const doses = joinFacts(
    ...portions.map(({ dose, groups }) => formatMix(t, fertilizer.name, dose, groups)),
    draft.date !== today && dates.withWeekday(draft.date),
  );
  const due =
    formatNextDue(t, dates, preview.dueDates) ||
    t(fertilizer.cycleDays ? 'months.noneShared' : 'feeding.noCycle');
  const count = preview.stopped.length;

  // The warnings come first, since at a large text size only the first lines show without scrolling.
  return (
    <>
      <Remark wording="answersEarly" groups={preview.answeredEarly} />
      <Remark wording="alreadyFed" groups={preview.alreadyFed} />
      <Text variant="detail" testID="what-is-saved">
        {portions.length > 1 ? `${t('feeding.split', { total: portions.length })} ${doses}` : doses}
      </Text>
      <Remark wording="leftOut" groups={groupsLeftOut(draft.groupIds, original.groupIds, state.groups)} />
      <Text variant="strongDetail" testID="next-due">
        {count === 0 ? due : `${due} ${t('feeding.stopped', { count })}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  twoLines: { height: 2 * Math.ceil(TYPE_SIZE.detail * LINE_HEIGHT) },
});
