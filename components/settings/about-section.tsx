import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { joinFacts } from '@/lib/text/format';

import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function AboutSection(): ReactElement {
  const { t } = useLocale();
  const version = t('about.version', { version: Constants.expoConfig?.version });
  return (
    <Section title={t('about.heading')}>
      <Text variant="strong">{joinFacts(t('app.name'), version)}</Text>
      <Text variant="detail">{t('about.privacy')}</Text>
      <Text variant="detail">{t('about.phoneBackup')}</Text>
    </Section>
  );
}
