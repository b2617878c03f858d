import { Children, useState, type ReactElement, type ReactNode } from 'react';

import { useLocale } from '@/contexts/locale';
import { chosenGroups, toggleGroups, type GroupChoice } from '@/lib/forms/targets';
import type { Group } from '@/lib/rules/model';
import { FEW_GROUPS, nameFirst } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { AddFromSheet } from './add-from-sheet';
import { NameChips } from './name-chips';
import { SummaryRow } from './summary-row';

interface Props {
  /** The chips of an edited feeding's deleted groups. */
  children?: ReactNode;
  groups: Group[];
  value: GroupChoice;
  /** What was chosen when the sheet opened. It is summed up until the grower asks for more. */
  original: GroupChoice;
  /** Set where the choice is among a round's groups, to which none can be added. */
  closed?: boolean;
  problem?: string;
  onChange: (changes: { groupIds: GroupChoice }) => void;
}

export function GroupPicker({
  children,
  groups,
  value,
  original,
  closed = false,
  problem,
  onChange,
}: Props): ReactElement {
  const { t } = useLocale();
  const prefilled = chosenGroups(original, groups);
  const chosen = new Set(chosenGroups(value, groups));
  const [choosing, setChoosing] = useState(
    prefilled.length === 0 || groups.length === 1 || value !== original || Children.count(children) > 0,
  );
  const toggle = (...tapped: Group[]): void => onChange({ groupIds: toggleGroups(value, tapped, groups) });

  function allChip(matches: Group[] | null): ReactNode {
    // Where groups can be added, a lone chosen one is not yet "all", so that tapping the chip keeps it.
    const all = value === 'all' || (closed && chosen.size === groups.length);
    const chip = matches
      ? {
          label: t('feeding.allMatching', { total: matches.length }),
          selected: matches.every((group) => chosen.has(group)),
          onPress: () => toggle(...matches),
        }
      : {
          label: t('feeding.allGroups'),
          selected: all,
          onPress: () => onChange({ groupIds: all ? [] : 'all' }),
        };
    return matches?.length !== 0 && <Chip {...chip} role="checkbox" testID="all-groups" />;
  }

  function body(): ReactElement {
    const opener = { onPress: () => setChoosing(true), testID: 'change-groups' };
    if (choosing) {
      return (
        <NameChips
          role="checkbox"
          label={t('feeding.groups')}
          filterLabel={t('feeding.filterGroups')}
          items={groups}
          isSelected={(group) => chosen.has(group)}
          pinnedIds={[original, value].flatMap((choice) => (choice === 'all' ? [] : choice))}
          onPress={toggle}
          leading={(matches) => (
            <>
              {allChip(matches)}
              {children}
            </>
          )}
          trailing={(search) => !closed && <AddFromSheet record="group" name={search} />}
        />
      );
    }
    if (prefilled.length > FEW_GROUPS) {
      return (
        <SummaryRow {...opener} subject={t('feeding.groups')}>
          <Text variant="detail">{nameFirst(t, prefilled, ({ name }) => name)}</Text>
        </SummaryRow>
      );
    }
    return (
      <Row wrap>
        {prefilled.map((group) => (
          <Chip
            key={group.id}
            role="checkbox"
            label={group.name}
            color={group.color}
            selected={chosen.has(group)}
            onPress={() => toggle(group)}
          />
        ))}
        {!closed && <Button {...opener} variant="link" icon="plus" label={t('common.more')} />}
      </Row>
    );
  }

  const label = t(chosen.size > 0 ? 'feeding.groupsChosen' : 'feeding.groups', {
    chosen: chosen.size,
    total: groups.length,
  });
  return (
    <Field label={label} problem={problem}>
      {body()}
    </Field>
  );
}
