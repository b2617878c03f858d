import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, STROKE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import type { Fertilizer } from '@/lib/rules/model';
import { needsOf } from '@/lib/rules/schedule';
import { formatCycle, formatDose, joinFacts } from '@/lib/text/format';

import { Card } from '../ui/card';
import { FittedText } from '../ui/fitted-text';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { FertilizerPicture } from './fertilizer-picture';

interface Props {
  fertilizer: Fertilizer;
  width: number;
  onOpen: (fertilizer: Fertilizer) => void;
}

export function FertilizerCard({ fertilizer, width, onOpen }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Card onPress={() => onOpen(fertilizer)} style={styles.card} testID="fertilizer-card">
      <FertilizerPicture type={fertilizer.type} photoUri={fertilizer.photoUri} size="thumbnail" />
      <Column gap="none">
        <Text variant="tag" tone="brand">
          {t(`type.${fertilizer.type}`)}
        </Text>
        <FittedText variant="strong" width={width - 2 * (SPACE.snug + STROKE.bold)}>
          {fertilizer.name}
        </FittedText>
        <Text variant="detail" tone="inkMuted">
          {joinFacts(formatDose(t, needsOf(fertilizer).dose), formatCycle(t, fertilizer.cycleDays))}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.snug, padding: SPACE.snug },
});
