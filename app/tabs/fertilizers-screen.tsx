import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AddButton } from '@/components/add-button';
import { FertilizerCard } from '@/components/fertilizers/fertilizer-card';
import { GalleryFilter } from '@/components/fertilizers/gallery-filter';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useGardenState } from '@/hooks/garden-state';
import { useStack } from '@/hooks/routes';
import { useGalleryFilter } from '@/hooks/stores/gallery-filter';
import type { Fertilizer } from '@/lib/rules/model';
import { searchByName } from '@/lib/text/names';

/** With text this large, two cards side by side would break their words. */
const ONE_COLUMN_FONT_SCALE = 1.4;

export function FertilizersScreen(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const fertilizers = useGardenState((state) => state.fertilizers);
  const { search, type } = useGalleryFilter();
  const { width, fontScale } = useWindowDimensions();
  const columns = fontScale < ONE_COLUMN_FONT_SCALE ? 2 : 1;
  const cardWidth = (Math.min(width, MAX_CONTENT_WIDTH) - SPACE.gutter) / columns - SPACE.gutter;
  const open = (fertilizer: Fertilizer): void => stack.navigate('fertilizerEditor', { fertilizer });
  const add = (): void => stack.navigate('fertilizerEditor', { name: search });

  return (
    <Screen title={t('tabs.fertilizers')} actions={<AddButton record="fertilizer" onPress={add} />}>
      {fertilizers.length > 0 && <GalleryFilter />}
      <List
        filter={`${type} ${search}`}
        key={columns}
        numColumns={columns}
        spacing="gutter"
        initialNumToRender={3}
        data={searchByName(fertilizers, search).filter((item) => type === 'all' || item.type === type)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <FertilizerCard fertilizer={item} width={cardWidth} onOpen={open} />
          </View>
        )}
        ListEmptyComponent={
          <View style={styles.cell}>
            <EmptyState
              icon="sack"
              message={t(fertilizers.length === 0 ? 'fertilizer.empty' : 'fertilizer.noMatch')}
            >
              <Button variant="slim" icon="plus" label={t('fertilizer.add')} onPress={add} />
            </EmptyState>
          </View>
        }
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.snug },
  cell: { paddingHorizontal: SPACE.snug },
});
