import type { ReactElement } from 'react';

import { FeedingCard } from '@/components/feeding/feeding-card';
import { RoundCard } from '@/components/rounds/round-card';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { useGardenState } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useFeedingsOn } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';
import { useToday } from '@/hooks/stores/now';
import { useRoundActions } from '@/hooks/use-round-actions';
import { useSheets } from '@/hooks/use-sheets';
import { gatherRounds } from '@/lib/rounds';

export function DayDetailScreen({ route, navigation }: ScreenProps<'dayDetail'>): ReactElement {
  const { date } = route.params;
  const { t, dates } = useLocale();
  const sheets = useSheets();
  const actions = useRoundActions();
  const feedings = useFeedingsOn(date);
  const today = useToday();
  const rounds = gatherRounds(useGardenState().duePairs, today).filter(({ workDay }) => workDay === date);
  const future = date > today;
  return (
    <Screen title={dates.full(date)} onBack={navigation.goBack}>
      <List
        spacing="gutter"
        initialNumToRender={3}
        data={feedings ? [...feedings, ...rounds] : []}
        renderItem={({ item }) =>
          'pairs' in item ? (
            <RoundCard round={item} actions={actions} />
          ) : (
            <FeedingCard feeding={item} onEdit={sheets.edit} />
          )
        }
        ListEmptyComponent={
          feedings && <EmptyState icon="calendar" message={t(future ? 'day.future' : 'day.empty')} />
        }
      />
      <ActionBar>
        {date >= today && (
          <Button
            variant={future ? 'filled' : 'link'}
            icon="calendar-plus"
            label={t('plan.title')}
            onPress={() => sheets.plan({ plannedOn: date })}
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
