import type { ReactElement } from 'react';

import { changeDraft } from '@/hooks/stores/feeding-draft';
import { useLocale } from '@/hooks/use-locale';
import { withDeletedGroupToggled, withGroupToggled, type FeedingDraft } from '@/lib/feeding-draft';
import { formatPastName } from '@/lib/format';
import type { Group } from '@/lib/model';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import { NameChips } from './name-chips';

interface Props extends Pick<FeedingDraft, 'groupIds' | 'deletedGroups'> {
  groups: Group[];
  problem?: string;
  onAdd: () => void;
}

export function GroupPicker({ groups, groupIds, deletedGroups, problem, onAdd }: Props): ReactElement {
  const { t } = useLocale();
  const all = groupIds === 'all';
  const total = (all ? groups : groupIds).length + deletedGroups.filter(({ selected }) => selected).length;
  return (
    <Field label={t(total > 1 ? 'feeding.groupsChosen' : 'feeding.groups', { total })} problem={problem}>
      <NameChips
        role="checkbox"
        label={t('feeding.groups')}
        filterLabel={t('feeding.filterGroups')}
        items={groups}
        isSelected={({ id }) => all || groupIds.includes(id)}
        pinnedIds={all ? [] : groupIds}
        onPress={({ id }) => changeDraft((draft) => withGroupToggled(draft, id, groups))}
      >
        <Chip
          role="checkbox"
          label={t('feeding.allGroups')}
          selected={all}
          onPress={() => changeDraft((draft) => ({ ...draft, groupIds: all ? [] : 'all' }))}
          testID="all-groups"
        />
        {deletedGroups.map(({ name, selected }, index) => (
          <Chip
            key={index}
            role="checkbox"
            label={formatPastName(t, null, name)}
            selected={selected}
            onPress={() => changeDraft((draft) => withDeletedGroupToggled(draft, index))}
          />
        ))}
      </NameChips>
      {groups.length === 0 && <Button variant="slim" icon="plus" label={t('group.add')} onPress={onAdd} />}
    </Field>
  );
}
