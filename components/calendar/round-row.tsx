import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/hooks/use-locale';
import type { Round } from '@/lib/due';
import type { FeedingPrefill } from '@/lib/feeding-draft';

import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  round: Round;
  onLog: (prefill: FeedingPrefill) => void;
}

export function RoundRow({ round: { fertilizerId, fertilizerName, groupIds }, onLog }: Props): ReactElement {
  const { t } = useLocale();
  const total = groupIds.length;
  return (
    <Row wrap style={styles.row}>
      <Text variant="strong" style={styles.name}>
        {fertilizerName}
      </Text>
      <Button
        variant="outlined"
        label={t('due.logRound', { total })}
        spokenLabel={t('due.logRoundOf', { total, fertilizer: fertilizerName })}
        onPress={() => onLog({ fertilizerId, groupIds })}
        testID="log-round"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingBottom: SPACE.hair },
  name: { flexGrow: 1, flexBasis: 112 },
});
