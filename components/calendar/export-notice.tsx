import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/contexts/locale';
import { useAction } from '@/hooks/use-action';
import { useDataControls } from '@/hooks/use-data-controls';
import { postponeExportNotice } from '@/lib/actions/backup';

import { BackupFeedback } from '../backup-feedback';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

export function ExportNotice(): ReactElement {
  const { t } = useLocale();
  const { steps, startExport } = useDataControls();
  const postpone = useAction(postponeExportNotice);
  return (
    <Card variant="quiet" style={styles.card} testID="export-notice">
      <Text variant="detail">{t('backup.suggestion')}</Text>
      <Row wrap gap="none" style={styles.answers}>
        <Button variant="link" label={t('offer.decline')} onPress={postpone} testID="export-later" />
        <Button variant="link" label={t('backup.export')} onPress={startExport} testID="export-now" />
      </Row>
      <BackupFeedback steps={steps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  answers: { justifyContent: 'flex-end' },
});
