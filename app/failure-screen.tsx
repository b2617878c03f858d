import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FormScroll } from '@/components/ui/form-scroll';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';
import type { CannotOpen } from '@/lib/db/open';

export type Failure = CannotOpen['reason'] | 'cannotOpen' | 'crash';

interface Props {
  failure: Failure;
  onRetry: () => void;
}

/** Explains and retries. It never offers a reset: the records are worth more than a quick way out. */
export function FailureScreen({ failure, onRetry }: Props): ReactElement {
  const { t } = useLocale();
  useEffect(() => hideSplash(), []);
  return (
    <Screen title={t('app.name')}>
      <FormScroll>
        <Section title={t(`failure.${failure}.title`)}>
          <Text role="alert">{t(`failure.${failure}.message`)}</Text>
          <Button label={t('common.retry')} onPress={onRetry} testID="retry" />
        </Section>
      </FormScroll>
    </Screen>
  );
}
