import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useDataControls } from '@/hooks/use-data-controls';

import { BackupFeedback } from '../backup-feedback';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function DataSection(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { steps, startExport, startImport, startErasing } = useDataControls();
  const { clearRefusal } = steps;
  useEffect(() => navigation.addListener('blur', clearRefusal), [navigation, clearRefusal]);

  return (
    <Section title={t('backup.heading')}>
      <Text variant="detail">{t('backup.explanation')}</Text>
      <Button
        variant="outlined"
        icon="export-variant"
        label={t('backup.export')}
        onPress={startExport}
        testID="export-backup"
      />
      <Button
        variant="outlined"
        icon="import"
        label={t('backup.import')}
        onPress={startImport}
        testID="import-backup"
      />
      <BackupFeedback steps={steps} />
      <Button
        variant="slimDestructive"
        icon="delete-outline"
        label={t('erase.action')}
        onPress={startErasing}
        testID="delete-all"
      />
    </Section>
  );
}
