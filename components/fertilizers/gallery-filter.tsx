import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useGalleryFilter } from '@/hooks/stores/gallery-filter';
import { FERTILIZER_TYPES } from '@/lib/rules/choices';

import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { SearchBox } from '../ui/search-box';

export function GalleryFilter(): ReactElement {
  const { t } = useLocale();
  const { search, type } = useGalleryFilter();
  return (
    <Column style={styles.filter}>
      <SearchBox
        label={t('common.search')}
        value={search}
        onChangeText={(text) => useGalleryFilter.setState({ search: text })}
        testID="search"
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
      >
        <Row role="radiogroup" aria-label={t('fertilizer.type')} style={styles.types}>
          {(['all', ...FERTILIZER_TYPES] as const).map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(option === 'all' ? 'fertilizer.allTypes' : `type.${option}`)}
              selected={option === type}
              onPress={() => useGalleryFilter.setState({ type: option })}
            />
          ))}
        </Row>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  filter: { padding: SPACE.gutter, paddingBottom: SPACE.hair },
  bleed: { marginHorizontal: -SPACE.gutter },
  types: { paddingHorizontal: SPACE.gutter },
});
