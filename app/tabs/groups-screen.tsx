import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/add-button';
import { LogButton } from '@/components/feeding/log-button';
import { GroupRow } from '@/components/groups/group-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { LONG_LIST, SearchBox } from '@/components/ui/search-box';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useGardenState } from '@/hooks/garden-state';
import { useStack } from '@/hooks/routes';
import { searchByName } from '@/lib/text/names';

export function GroupsScreen(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const groups = useGardenState((state) => state.groups);
  const [typed, setTyped] = useState('');
  const searchable = groups.length > LONG_LIST;
  const search = searchable ? typed : '';
  const open = (id: string): void => stack.navigate('groupDetail', { id });

  function add(): void {
    // A search left on would hide the new group.
    setTyped('');
    stack.navigate('groupEditor', { name: search });
  }

  return (
    <Screen title={t('tabs.groups')} actions={<AddButton record="group" onPress={add} />}>
      {searchable && (
        <View style={styles.search}>
          <SearchBox label={t('common.search')} value={search} onChangeText={setTyped} testID="search" />
        </View>
      )}
      <List
        underButton
        filter={search}
        data={searchByName(groups, search)}
        renderItem={({ item }) => <GroupRow group={item} onOpen={open} />}
        ListEmptyComponent={
          <EmptyState icon="sprout" message={t(groups.length === 0 ? 'group.empty' : 'common.noMatch')}>
            <Button variant="slim" icon="plus" label={t('group.add')} onPress={add} />
          </EmptyState>
        }
      />
      <LogButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACE.gutter, paddingBottom: SPACE.hair },
});
