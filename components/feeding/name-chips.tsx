import { useState, type ReactElement, type ReactNode } from 'react';

import { useLocale } from '@/hooks/use-locale';
import { searchByName } from '@/lib/names';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { SearchBox } from '../ui/search-box';
import { Text } from '../ui/text';

/** More names than this get a filter box, and only the first few are drawn until the rest are asked for. */
const MANY = 12;
const FIRST_FEW = 6;

interface Named {
  id: string;
  name: string;
  color?: string;
}

interface Props<Item> {
  role: 'radio' | 'checkbox';
  label: string;
  filterLabel: string;
  items: Item[];
  isSelected: (item: Item) => boolean;
  /** The ids to keep in sight. Of more than `MANY`, the rest wait behind "Show all". */
  pinnedIds: string[];
  onPress: (item: Item) => void;
  /** Chips that come before the names. */
  children?: ReactNode;
}

export function NameChips<Item extends Named>(props: Props<Item>): ReactElement {
  const { role, label, filterLabel, items, isSelected, pinnedIds, onPress, children } = props;
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const [expanded, setExpanded] = useState(false);
  // A chip that was tapped off stays where it is, so that a slip can be undone.
  const [tappedIds, setTappedIds] = useState<string[]>([]);

  const matches = searchByName(items, search);
  const pinned = matches.filter(({ id }) => pinnedIds.includes(id)).slice(0, MANY);
  const inSight = new Set([...pinned.map(({ id }) => id), ...tappedIds]);
  const fewer = matches.filter(({ id }, index) => index < FIRST_FEW || inSight.has(id));
  const shown = expanded || matches.length <= MANY ? matches : fewer;

  return (
    <Column>
      {items.length > MANY && <SearchBox label={filterLabel} value={search} onChangeText={setSearch} />}
      <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {children}
        {shown.map((item) => (
          <Chip
            key={item.id}
            role={role}
            label={item.name}
            color={item.color}
            selected={isSelected(item)}
            onPress={() => {
              setTappedIds([...tappedIds, item.id]);
              onPress(item);
            }}
          />
        ))}
      </Row>
      {shown.length < matches.length && (
        <Button
          variant="slim"
          label={t('common.showAll', { total: matches.length })}
          onPress={() => setExpanded(true)}
        />
      )}
      {matches.length === 0 && items.length > 0 && (
        <Text variant="detail" tone="inkMuted">
          {t('common.noMatch')}
        </Text>
      )}
    </Column>
  );
}
