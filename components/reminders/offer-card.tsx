import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useSettings } from '@/hooks/garden-state';
import { useAction } from '@/hooks/use-action';
import { useTurnRemindersOn } from '@/hooks/use-reminder-controls';
import { declineOffer } from '@/lib/actions/reminders';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  offer: 'remindersEnabled' | 'followUps';
}

export function OfferCard({ offer }: Props): ReactElement {
  const { t, dates } = useLocale();
  const { reminderTime } = useSettings();
  const turnOn = useTurnRemindersOn();
  const decline = useAction(declineOffer);
  return (
    <Card variant="row" style={styles.card} testID="offer">
      <Text variant="strongDetail">{t(`offer.${offer}.body`, { time: dates.around(reminderTime) })}</Text>
      <Button
        variant="outlined"
        icon="bell-ring-outline"
        label={t(`offer.${offer}.accept`)}
        onPress={() => turnOn(true)}
        testID="accept-offer"
      />
      <Row wrap gap="none" style={styles.otherAnswers}>
        {offer === 'remindersEnabled' && (
          <Button variant="link" label={t('offer.once')} onPress={() => turnOn(false)} testID="accept-once" />
        )}
        <Button
          variant="link"
          label={t('offer.decline')}
          onPress={() => decline(offer)}
          testID="decline-offer"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.hair, paddingHorizontal: SPACE.snug + SPACE.hair, paddingBottom: 0 },
  otherAnswers: { justifyContent: 'space-around' },
});
