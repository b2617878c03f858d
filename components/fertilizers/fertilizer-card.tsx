import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/hooks/use-locale';
import { formatDosage } from '@/lib/format';
import type { Fertilizer } from '@/lib/model';

import { Card } from '../ui/card';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { FertilizerPicture } from './fertilizer-picture';

interface Props {
  fertilizer: Fertilizer;
  onOpen: (fertilizer: Fertilizer) => void;
}

export function FertilizerCard({ fertilizer, onOpen }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Card onPress={() => onOpen(fertilizer)} style={styles.card} testID="fertilizer-card">
      <FertilizerPicture type={fertilizer.type} photoUri={fertilizer.photoUri} height={88} />
      <Column gap="none">
        <Text variant="tag" tone="brand">
          {t(`type.${fertilizer.type}`)}
        </Text>
        <Text variant="strong">{fertilizer.name}</Text>
        <Text variant="detail" tone="inkMuted">
          {formatDosage(t, fertilizer)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.snug, padding: SPACE.snug },
});
