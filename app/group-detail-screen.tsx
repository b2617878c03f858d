import type { ReactElement } from 'react';

import { FeedingSummary } from '@/components/feeding/feeding-summary';
import { GroupHeader } from '@/components/groups/group-header';
import { GroupSchedules } from '@/components/groups/group-schedules';
import { PauseField } from '@/components/pauses/pause-field';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/contexts/locale';
import { useGardenState } from '@/hooks/garden-state';
import { useGroupHistory } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';
import { useDeletion } from '@/hooks/use-deletion';
import { useSheets } from '@/hooks/use-sheets';
import { joinFacts } from '@/lib/text/format';

export function GroupDetailScreen({ route, navigation }: ScreenProps<'groupDetail'>): ReactElement {
  const { id } = route.params;
  const { t, dates } = useLocale();
  const sheets = useSheets();
  const group = useGardenState(({ groups }) => groups.find((known) => known.id === id));
  const { feedings, loadMore } = useGroupHistory(id);
  const remove = useDeletion('groups', navigation.goBack);
  if (!group) return <Screen onBack={navigation.goBack} />;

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
        initialNumToRender={2}
        onEndReached={loadMore}
        ListHeaderComponent={
          <Column>
            <GroupHeader group={group} />
            <PauseField target={[id]} label={t('pause.group')} pausedUntil={group.pausedUntil} />
            <GroupSchedules groupId={id} />
            {feedings.length > 0 && (
              <Text role="heading" variant="heading">
                {t('group.history')}
              </Text>
            )}
          </Column>
        }
        renderItem={({ item }) => (
          <Card
            variant="row"
            onPress={() => navigation.navigate('dayDetail', { date: item.date })}
            testID="history-row"
          >
            <FeedingSummary feeding={item} when={joinFacts(dates.full(item.date), dates.time(item.time))} />
          </Card>
        )}
        testID="group-history"
      />
      <ActionBar>
        <Button
          icon="plus"
          label={t('group.log')}
          onPress={() => sheets.log({ groupIds: [id] })}
          testID="log-for-group"
        />
      </ActionBar>
    </Screen>
  );
}
