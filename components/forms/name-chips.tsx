import { useState, type ReactElement, type ReactNode } from 'react';

import { useLocale } from '@/contexts/locale';
import { searchByName } from '@/lib/text/names';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { LONG_LIST, SearchBox } from '../ui/search-box';
import { Text } from '../ui/text';

/** Of a long list, only these are drawn until the rest are asked for. */
const FIRST_FEW = 3;
/** A chip's frame is about as wide as this many letters. */
const LETTERS_PER_FRAME = 6;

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
  /** The ids that are drawn however long the list is. */
  pinnedIds: (string | null)[];
  onPress: (item: Item) => void;
  /** Chips that come before the names. `matches` is null while no filter is typed. */
  leading?: (matches: Item[] | null) => ReactNode;
  /** Given the typed filter. */
  trailing?: (search: string) => ReactNode;
  /** How many letters' worth of chips may be drawn unasked. */
  room?: number;
}

export function NameChips<Item extends Named>(props: Props<Item>): ReactElement {
  const {
    role,
    label,
    filterLabel,
    items,
    isSelected,
    pinnedIds,
    onPress,
    leading,
    trailing,
    room = Infinity,
  } = props;
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const [expanded, setExpanded] = useState(false);
  // A chip that was tapped off stays where it is, so that a slip can be undone.
  const [tappedIds, setTappedIds] = useState<string[]>([]);

  const matches = searchByName(items, search);
  const inSight = new Set([...pinnedIds, ...tappedIds]);
  const letters = matches.reduce((sum, { name }) => sum + name.length + LETTERS_PER_FRAME, 0);
  const whole = expanded || (matches.length <= LONG_LIST && letters <= room);
  const shown = matches.filter(({ id }, index) => whole || index < FIRST_FEW || inSight.has(id));

  return (
    <Column>
      {items.length > LONG_LIST && <SearchBox label={filterLabel} value={search} onChangeText={setSearch} />}
      {matches.length === 0 && items.length > 0 && (
        <Text variant="detail" tone="inkMuted">
          {t('common.noMatch')}
        </Text>
      )}

      <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {leading?.(matches === items ? null : matches)}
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
        {shown.length < matches.length && (
          <Button
            variant="link"
            label={t('common.showAll', { total: matches.length })}
            onPress={() => setExpanded(true)}
          />
        )}
        {trailing?.(search)}
      </Row>
    </Column>
  );
}
