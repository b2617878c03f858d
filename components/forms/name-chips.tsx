import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { searchByName } from '@/lib/names';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { LONG_LIST, SearchBox } from '../ui/search-box';
import { Text } from '../ui/text';

/** Of a long list, only these are drawn until the rest are asked for. */
const FIRST_FEW = 3;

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
  trailing?: ReactNode;
}

export function NameChips<Item extends Named>(props: Props<Item>): ReactElement {
  const { role, label, filterLabel, items, isSelected, pinnedIds, onPress, leading, trailing } = props;
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const [expanded, setExpanded] = useState(false);
  // A chip that was tapped off stays where it is, so that a slip can be undone.
  const [tappedIds, setTappedIds] = useState<string[]>([]);

  const matches = searchByName(items, search);
  const inSight = new Set([...pinnedIds, ...tappedIds]);
  const whole = expanded || matches.length <= LONG_LIST;
  const shown = matches.filter(({ id }, index) => whole || index < FIRST_FEW || inSight.has(id));

  const chips = (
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
      {trailing}
    </Row>
  );

  return (
    <Column>
      {items.length > LONG_LIST && <SearchBox label={filterLabel} value={search} onChangeText={setSearch} />}
      {matches.length === 0 && items.length > 0 && (
        <Text variant="detail" tone="inkMuted">
          {t('common.noMatch')}
        </Text>
      )}
      {/* The fertilizers come first in a sheet, and must not push the groups out of view. */}
      {role === 'radio' && !expanded ? (
        <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.capped}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Part of a third row shows that there is more.
  capped: { maxHeight: 2.5 * (TOUCH_TARGET + SPACE.snug) },
});
