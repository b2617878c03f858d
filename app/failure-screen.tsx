import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { RecoveryChoices } from '@/components/recovery-choices';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { FormScroll } from '@/components/ui/form-scroll';
import { OverlayHost } from '@/components/ui/overlay-host';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/contexts/locale';

import type { Failure, Runtime } from './runtime';

interface Props {
  failure: Failure;
  runtime: Runtime;
}

/** Names the cause and retries. Only a damaged file can be left behind, and only by the grower's choice. */
export function FailureScreen({ failure, runtime }: Props): ReactElement {
  const { t } = useLocale();
  const damaged = failure === 'damaged';
  useEffect(() => hideSplash(), []);
  return (
    <OverlayHost>
      <Screen title={t('app.name')}>
        <FormScroll>
          <Section title={t(`failure.${failure}.title`)}>
            <Text role="alert">{t(`failure.${failure}.message`)}</Text>
            {damaged && <RecoveryChoices services={runtime.services} onRecovered={runtime.start} />}
          </Section>
        </FormScroll>
        <ActionBar>
          <Button
            variant={damaged ? 'slim' : 'filled'}
            label={t('common.retry')}
            onPress={runtime.start}
            testID="retry"
          />
        </ActionBar>
      </Screen>
    </OverlayHost>
  );
}
