import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_HEIGHT, TYPE_SIZE } from '@/constants/tokens';
import { useGardenState } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useOtherFeedings } from '@/hooks/queries';
import { useToday } from '@/hooks/stores/now';
import { chosenFertilizer, type FeedingDraft, type Portion } from '@/lib/feeding-draft';
import { previewFeeding } from '@/lib/feeding-preview';
import { formatMix, joinFacts, nameFirst } from '@/lib/format';
import type { Fertilizer, Group } from '@/lib/model';
import { groupsLeftOut } from '@/lib/targets';

import { Text } from '../ui/text';

interface Props {
  draft: FeedingDraft;
  original: FeedingDraft;
  portions: Portion[];
}

/** Sums up all that Save writes, and what that does to the due dates. */
export function FeedingOutcome({ draft, original, portions }: Props): ReactElement {
  const { t, dates } = useLocale();
  const today = useToday();
  const state = useGardenState();
  const fertilizer = chosenFertilizer(draft, state);
  if (!fertilizer || portions.every(({ groups }) => groups.length === 0)) {
    // It holds the room, so that the first choice does not shift the sheet under the finger.
    return <View style={styles.twoLines} />;
  }
  const doses = joinFacts(
    ...portions.map(({ dose, groups }) => formatMix(t, fertilizer.name, dose, groups)),
    draft.date !== today && dates.withWeekday(draft.date),
  );
  return (
    <>
      <Text variant="detail" testID="what-is-saved">
        {portions.length > 1 ? `${t('feeding.split', { total: portions.length })} ${doses}` : doses}
      </Text>
      <Remark wording="leftOut" groups={groupsLeftOut(draft.groupIds, original.groupIds, state.groups)} />
      <DuePreview draft={draft} fertilizer={fertilizer} />
    </>
  );
}

function DuePreview({ draft, fertilizer }: { draft: FeedingDraft; fertilizer: Fertilizer }): ReactElement {
  const { t, dates } = useLocale();
  const preview = previewFeeding(draft, fertilizer, useGardenState(), useToday(), useOtherFeedings(draft));
  const [first, second] = preview.dueDates;
  const due = first
    ? t(second ? 'feeding.nextDueVaries' : 'feeding.nextDue', { date: dates.withWeekday(first) })
    : t('feeding.noCycle');
  const count = preview.stopped.length;
  return (
    <>
      <Remark wording="alreadyFed" groups={preview.alreadyFed} />
      <Remark wording="endsPlan" groups={preview.plansEndedEarly} />
      <Text variant="strongDetail" testID="next-due">
        {count === 0 ? due : `${due} ${t('feeding.stopped', { count })}`}
      </Text>
    </>
  );
}

function Remark({
  wording,
  groups,
}: {
  wording: 'leftOut' | 'alreadyFed' | 'endsPlan';
  groups: Group[];
}): ReactElement | null {
  const { t } = useLocale();
  if (groups.length === 0) return null;
  return (
    <Text variant="strongDetail" tone="ring">
      {t(`feeding.${wording}`, { groups: nameFirst(t, groups, ({ name }) => name) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  twoLines: { height: 2 * Math.ceil(TYPE_SIZE.detail * LINE_HEIGHT) },
});
