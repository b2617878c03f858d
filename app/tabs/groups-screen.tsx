import type { ReactElement } from 'react';

import { AddButton } from '@/components/add-button';
import { LogButton } from '@/components/feeding/log-button';
import { GroupRow } from '@/components/groups/group-row';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { useGroupSummaries } from '@/hooks/queries';
import { useStack } from '@/hooks/routes';
import { useLocale } from '@/hooks/use-locale';

export function GroupsScreen(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const groups = useGroupSummaries();
  const open = (id: string): void => stack.navigate('groupDetail', { id });
  return (
    <Screen
      title={t('tabs.groups')}
      actions={<AddButton record="group" onPress={() => stack.navigate('groupEditor', {})} />}
    >
      {groups && (
        <List
          underButton
          data={groups}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <GroupRow group={item} onOpen={open} />}
          ListEmptyComponent={<EmptyState icon="sprout" message={t('group.empty')} />}
        />
      )}
      <LogButton />
    </Screen>
  );
}
