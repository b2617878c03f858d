import type { ReactElement } from 'react';

import { FeedingCard } from '@/components/feeding/feeding-card';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { useFeedingsOn } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';
import { useToday } from '@/hooks/stores/now';
import { useFeedingSheet } from '@/hooks/use-feeding-sheet';
import { useLocale } from '@/hooks/use-locale';

export function DayDetailScreen({ route, navigation }: ScreenProps<'dayDetail'>): ReactElement {
  const { date } = route.params;
  const { t, showDate } = useLocale();
  const sheet = useFeedingSheet();
  const feedings = useFeedingsOn(date);
  const future = date > useToday();
  return (
    <Screen title={showDate(date)} onBack={navigation.goBack}>
      <List
        spacing="gutter"
        data={feedings ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FeedingCard feeding={item} onEdit={sheet.edit} />}
        ListEmptyComponent={
          feedings && <EmptyState icon="calendar" message={t(future ? 'day.future' : 'day.empty')} />
        }
      />
      <ActionBar>
        <Button
          icon="plus"
          label={t('day.add')}
          disabled={future}
          onPress={() => sheet.log({ date })}
          testID="add-for-day"
        />
      </ActionBar>
    </Screen>
  );
}
