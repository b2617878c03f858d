import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { countPhotosLost, exportBackup, importBackup } from '@/lib/actions/backup';
import { deleteAllData } from '@/lib/actions/settings';
import { describeTotals, totalsOf } from '@/lib/backup/describe';
import type { Backup } from '@/lib/backup/format';
import { readTotals } from '@/lib/db/whole-tables';
import type { Garden } from '@/lib/garden';
import { TRANSLATIONS } from '@/lib/text/i18n';
import { nameKey } from '@/lib/text/names';

import { dropSheets } from './set-aside-sheet';
import { ask } from './stores/confirm';
import { clearGalleryFilter } from './stores/gallery-filter';
import { showToast } from './stores/toast';
import { useAction } from './use-action';
import { useBackupSteps, type BackupSteps } from './use-backup-steps';

interface DataControls {
  steps: BackupSteps;
  startExport: () => void;
  startImport: () => void;
  startErasing: () => void;
}

function finishReplacing(message: string): void {
  dropSheets();
  clearGalleryFilter();
  showToast(message);
}

/** Export, import and "Delete all data", each with its question. */
export function useDataControls(): DataControls {
  const { t, dates, language } = useLocale();
  const steps = useBackupSteps(useGarden());

  async function confirmAndImport(garden: Garden, backup: Backup): Promise<void> {
    const current = describeTotals(t, dates, await garden.read(readTotals));
    const incoming = describeTotals(t, dates, totalsOf(backup));
    const count = await countPhotosLost(garden, backup);
    const message =
      t('backup.replaceMessage', { current, incoming }) +
      (count > 0 ? ` ${t('backup.photosLost', { count })}` : '');
    if (!(await ask({ title: t('backup.replaceTitle'), message, yes: t('backup.replace') }))) return;
    await steps.withProgress('importing', (onProgress) => importBackup(garden, backup, onProgress));
    finishReplacing(TRANSLATIONS[backup.settings.language ?? language].t('backup.imported'));
  }

  async function confirmAndErase(garden: Garden): Promise<void> {
    steps.clearRefusal();
    const words = t('erase.words').split(' ').map(nameKey);
    const typed = { prompt: t('erase.prompt'), accepts: (word: string) => words.includes(nameKey(word)) };
    if (
      !(await ask({ title: t('erase.title'), message: t('erase.message'), yes: t('common.delete'), typed }))
    )
      return;
    await deleteAllData(garden);
    finishReplacing(t('erase.done'));
  }

  const importChecked = useAction(confirmAndImport);
  const startErasing = useAction(confirmAndErase, { oneAtATime: true });
  const startExport = useAction(
    (garden) => steps.withProgress('exporting', (onProgress) => exportBackup(garden, onProgress)),
    {
      oneAtATime: true,
      failure: 'backup.exportFailed',
      onDone: ({ overImportLimit }) => overImportLimit && showToast(t('backup.exportTooLarge'), 'danger'),
    },
  );

  return { steps, startExport, startErasing, startImport: () => steps.pick(importChecked) };
}
