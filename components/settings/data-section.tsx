import type { ReactElement } from 'react';

import { ask } from '@/hooks/stores/confirm';
import { dropDraft } from '@/hooks/stores/feeding-draft';
import { showToast } from '@/hooks/stores/toast';
import { useAction } from '@/hooks/use-action';
import { useBackup } from '@/hooks/use-backup';
import { useLocale } from '@/hooks/use-locale';
import { deleteAllData } from '@/lib/actions/settings';

import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { ProgressDialog } from '../ui/progress-dialog';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function DataSection(): ReactElement {
  const { t } = useLocale();
  const { startExport, startImport, progress, refusal } = useBackup();
  const erase = useAction(deleteAllData, {
    onDone() {
      dropDraft();
      showToast(t('erase.done'));
    },
  });

  async function confirmAndErase(): Promise<void> {
    const typed = { prompt: t('erase.prompt'), words: t('erase.words').split(' ') };
    if (await ask({ title: t('erase.title'), message: t('erase.message'), yes: t('common.delete'), typed }))
      erase.run();
  }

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
      {refusal !== null && (
        <Column role="alert" gap="none" testID="import-refusal">
          <Text variant="strongDetail" tone="danger">
            {t('backup.refused')}
          </Text>
          <Text selectable variant="detail" tone="danger">
            {refusal}
          </Text>
        </Column>
      )}
      <Button
        variant="slimDestructive"
        icon="delete-outline"
        label={t('erase.action')}
        disabled={erase.busy}
        onPress={confirmAndErase}
        testID="delete-all"
      />
      {progress && <ProgressDialog label={t(`backup.${progress.step}`)} done={progress.done} />}
    </Section>
  );
}
