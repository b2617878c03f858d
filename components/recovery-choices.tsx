import { useState, type ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { dropSheets } from '@/hooks/set-aside-sheet';
import { ask } from '@/hooks/stores/confirm';
import { showToast } from '@/hooks/stores/toast';
import { useActionOn } from '@/hooks/use-action';
import { useBackupSteps } from '@/hooks/use-backup-steps';
import { exportWhatIsLeft, replaceDamaged } from '@/lib/actions/recovery';
import { describeTotals, totalsOf } from '@/lib/backup/describe';
import type { Backup } from '@/lib/backup/format';
import type { Services } from '@/lib/services';

import { BackupFeedback } from './backup-feedback';
import { Button } from './ui/button';
import { Text } from './ui/text';

interface Props {
  services: Services;
  onRecovered: () => void;
}

/** What a grower can do about a damaged database. */
export function RecoveryChoices({ services, onRecovered }: Props): ReactElement {
  const { t, dates } = useLocale();
  const steps = useBackupSteps(services);
  const [rescued, setRescued] = useState<string | null>(null);
  const contentsOf = (backup: Backup): string =>
    t('recovery.exported', { incoming: describeTotals(t, dates, totalsOf(backup)) });

  async function rescue(): Promise<void> {
    const exported = await steps.withProgress('exporting', (onProgress) =>
      exportWhatIsLeft(services, onProgress),
    );
    if (!exported) return setRescued(t('recovery.nothingLeft'));
    setRescued(`${contentsOf(exported.backup)}\n${t('recovery.check')}`);
    if (exported.overImportLimit) showToast(t('backup.exportTooLarge'), 'danger');
  }

  async function confirmAndReplace(_services: Services, backup: Backup | null): Promise<void> {
    const question = backup
      ? {
          title: t('recovery.restoreTitle'),
          message: `${contentsOf(backup)}\n\n${t('recovery.setAside')}`,
          yes: t('recovery.restoreYes'),
        }
      : { title: t('recovery.afreshTitle'), message: t('recovery.setAside'), yes: t('recovery.afresh') };
    if (!(await ask(question))) return;
    await steps.withProgress('importing', (onProgress) => replaceDamaged(services, backup, onProgress));
    dropSheets();
    onRecovered();
  }

  const startRescue = useActionOn(services, rescue, { oneAtATime: true, failure: 'backup.exportFailed' });
  const replace = useActionOn(services, confirmAndReplace, { oneAtATime: true });

  return (
    <>
      <Button
        variant="outlined"
        icon="export-variant"
        label={t('recovery.export')}
        onPress={startRescue}
        testID="export-backup"
      />
      {rescued !== null && (
        <Text variant="strongDetail" aria-live="polite">
          {rescued}
        </Text>
      )}
      <Button
        icon="import"
        label={t('recovery.restore')}
        onPress={() => steps.pick(replace)}
        testID="restore-backup"
      />
      <BackupFeedback steps={steps} />
      <Button
        variant="slimDestructive"
        label={t('recovery.afresh')}
        onPress={() => replace(null)}
        testID="start-afresh"
      />
    </>
  );
}
