import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AboutSection } from '@/components/settings/about-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { DataSection } from '@/components/settings/data-section';
import { ReminderSection } from '@/components/settings/reminder-section';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/hooks/use-locale';

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t('tabs.settings')}>
      <ScrollView contentContainerStyle={styles.sections}>
        <ReminderSection />
        <AppearanceSection />
        <DataSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.section, padding: SPACE.gutter, paddingBottom: SPACE.section },
});
