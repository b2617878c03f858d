import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import type { RoundActions } from '@/hooks/use-round-actions';
import type { Round } from '@/lib/rules/rounds';
import { formatRoundTitle } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Row } from '../ui/layout';

export interface RoundProps {
  round: Round;
  actions: RoundActions;
}

/** The two answers to a round of today. */
export function RoundButtons({ round, actions }: RoundProps): ReactElement {
  const { t } = useLocale();
  const title = formatRoundTitle(t, round);
  return (
    <Row wrap style={styles.row}>
      <Button
        icon="check"
        label={t('due.done')}
        spokenLabel={t('due.doneOf', { round: title })}
        onPress={() => actions.done(round)}
        style={styles.done}
        testID="round-done"
      />
      <Button
        variant="slim"
        label={t('due.later')}
        spokenLabel={t('due.laterOf', { round: title })}
        onPress={() => actions.later(round)}
        style={styles.later}
        testID="remind-later"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.snug + SPACE.hair, paddingTop: SPACE.hair, paddingBottom: SPACE.snug + SPACE.hair },
  done: { flexGrow: 4 },
  later: { flexGrow: 1 },
});
