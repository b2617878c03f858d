import type { ReactElement } from 'react';

import { useSettings } from '@/contexts/settings';
import { useAction } from '@/hooks/use-action';
import { useTurnRemindersOn } from '@/hooks/use-reminder-controls';
import { useLocale } from '@/hooks/use-locale';
import { declineOffer } from '@/lib/actions/reminders';
import { changeSettings } from '@/lib/actions/settings';
import type { Offer } from '@/lib/db/settings';

import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

interface Props {
  offer: Offer;
}

export function OfferCard({ offer }: Props): ReactElement {
  const { t } = useLocale();
  const { reminderTime } = useSettings();
  const turnOn = useTurnRemindersOn();
  const change = useAction(changeSettings);
  const decline = useAction(declineOffer);
  return (
    <Section title={t(`offer.${offer}.title`)} testID="offer">
      <Text>{t(`offer.${offer}.body`, { time: reminderTime })}</Text>
      <Row wrap gap="gutter">
        <Button
          label={t(`offer.${offer}.accept`)}
          onPress={offer === 'remindersEnabled' ? turnOn : () => change.run({ followUps: true })}
          testID="accept-offer"
        />
        <Button
          variant="slim"
          label={t('offer.decline')}
          onPress={() => decline.run(offer)}
          testID="decline-offer"
        />
      </Row>
    </Section>
  );
}
