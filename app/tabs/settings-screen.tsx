import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/about-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { DataSection } from '@/components/settings/data-section';
import { ReminderSection } from '@/components/settings/reminder-section';
import { FormScroll } from '@/components/ui/form-scroll';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/contexts/locale';

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t('tabs.settings')}>
      <FormScroll>
        <ReminderSection />
        <AppearanceSection />
        <DataSection />
        <AboutSection />
      </FormScroll>
    </Screen>
  );
}
