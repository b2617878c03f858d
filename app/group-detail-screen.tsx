import type { ReactElement } from 'react';

import { FeedingSummary } from '@/components/feeding/feeding-summary';
import { GroupHeader } from '@/components/groups/group-header';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { useGroupDetail, useGroupHistory } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';
import { useDeletion } from '@/hooks/use-deletion';
import { useFeedingSheet } from '@/hooks/use-feeding-sheet';
import { useLocale } from '@/hooks/use-locale';
import { joinFacts } from '@/lib/format';

export function GroupDetailScreen({ route, navigation }: ScreenProps<'groupDetail'>): ReactElement {
  const { id } = route.params;
  const { t, showDate } = useLocale();
  const sheet = useFeedingSheet();
  const detail = useGroupDetail(id);
  const { feedings, loadMore } = useGroupHistory(id);
  const remove = useDeletion('groups', navigation.goBack);
  if (!detail?.group) return <Screen onBack={navigation.goBack} />;
  const { group, schedules } = detail;

  return (
    <Screen
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="pencil"
            label={t('group.edit')}
            onPress={() => navigation.navigate('groupEditor', { group })}
            testID="edit-group"
          />
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('group.delete')}
            onPress={() => remove(group)}
            testID="delete-group"
          />
        </>
      }
    >
      <List
        data={feedings}
        keyExtractor={(feeding) => feeding.id}
        onEndReached={loadMore}
        ListHeaderComponent={
          <GroupHeader group={group} schedules={schedules} hasHistory={feedings.length > 0} />
        }
        renderItem={({ item }) => (
          <Card
            variant="row"
            onPress={() => navigation.navigate('dayDetail', { date: item.date })}
            testID="history-row"
          >
            <FeedingSummary feeding={item} when={joinFacts(showDate(item.date), item.time)} />
          </Card>
        )}
        testID="group-history"
      />
      <ActionBar>
        <Button
          icon="plus"
          label={t('group.log')}
          onPress={() => sheet.log({ groupIds: [id] })}
          testID="log-for-group"
        />
      </ActionBar>
    </Screen>
  );
}
