import type { ReactElement } from 'react';

import { FeedingCard } from '@/components/feeding/feeding-card';
import { ExpectedCard } from '@/components/rounds/expected-card';
import { RoundCard } from '@/components/rounds/round-card';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/contexts/locale';
import { useGardenState } from '@/hooks/garden-state';
import { useFeedingsOn } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';
import { useToday } from '@/hooks/stores/now';
import { useRoundActions, useRoundsWithHeld, useStillWhileHeld } from '@/hooks/use-round-actions';
import { useSheets } from '@/hooks/use-sheets';
import { duePairsOn } from '@/lib/rules/due-pairs';
import { roundsOn } from '@/lib/rules/forecast';

export function DayDetailScreen({ route, navigation }: ScreenProps<'dayDetail'>): ReactElement {
  const { date } = route.params;
  const { t, dates } = useLocale();
  const sheets = useSheets();
  const actions = useRoundActions();
  const feedings = useStillWhileHeld(useFeedingsOn(date));
  const today = useToday();
  const { next, expected } = roundsOn(
    useGardenState((state) => duePairsOn(state, today)),
    today,
    date,
  );
  const rounds = useRoundsWithHeld(next).filter(({ workDay }) => workDay === date);
  const future = date > today;
  return (
    <Screen title={dates.full(date)} onBack={navigation.goBack}>
      <List
        spacing="gutter"
        initialNumToRender={3}
        data={
          feedings
            ? [...feedings, ...rounds, ...expected.map((round) => ({ key: `expected ${round.key}`, round }))]
            : []
        }
        renderItem={({ item }) => {
          if ('round' in item) return <ExpectedCard round={item.round} />;
          if ('pairs' in item) return <RoundCard round={item} actions={actions} />;
          return <FeedingCard feeding={item} onEdit={sheets.edit} />;
        }}
        ListEmptyComponent={
          feedings && <EmptyState icon="calendar" message={t(future ? 'day.future' : 'day.empty')} />
        }
      />
      <ActionBar>
        {date >= today && (
          <Button
            variant={future ? 'filled' : 'link'}
            icon="calendar-plus"
            label={t('next.plan')}
            onPress={() => sheets.plan({ date })}
            testID="plan-feeding"
          />
        )}
        {!future && (
          <Button
            icon="plus"
            label={t('day.add')}
            onPress={() => sheets.log({ date })}
            testID="add-for-day"
          />
        )}
      </ActionBar>
    </Screen>
  );
}
