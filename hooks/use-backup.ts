import { useState } from 'react';

import { useTheme } from '@/contexts/theme';
import { exportBackup, importBackup, pickBackup } from '@/lib/actions/backup';
import { describeRefusal, describeTotals, totalsOf } from '@/lib/backup/describe';
import type { Backup, BackupRefusal } from '@/lib/backup/format';
import type { OnProgress } from '@/lib/backup/progress';
import { readTotals } from '@/lib/db/whole-tables';
import type { Garden } from '@/lib/garden';
import { TRANSLATIONS } from '@/lib/i18n';

import { ask } from './stores/confirm';
import { dropDraft } from './stores/feeding-draft';
import { clearGalleryFilter } from './stores/gallery-filter';
import { showToast } from './stores/toast';
import { useAction } from './use-action';
import { useLocale } from './use-locale';

interface Progress {
  step: 'exporting' | 'checking' | 'importing';
  done: number;
}

interface BackupControls {
  startExport: () => void;
  startImport: () => void;
  progress: Progress | null;
  /** Why the last file was refused. It stays on screen, since it may have to be copied out. */
  refusal: string | null;
}

export function useBackup(): BackupControls {
  const { t } = useLocale();
  const { language } = useTheme();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [refusal, setRefusal] = useState<BackupRefusal | null>(null);

  function showing<Value>(
    step: Progress['step'],
    work: (onProgress: OnProgress) => Promise<Value>,
  ): Promise<Value> {
    setRefusal(null);
    return work((done) => setProgress({ step, done })).finally(() => setProgress(null));
  }

  async function confirmAndImport(garden: Garden, backup: Backup): Promise<void> {
    const current = describeTotals(t, language, await garden.read(readTotals));
    const incoming = describeTotals(t, language, totalsOf(backup));
    const message = t('backup.replaceMessage', { current, incoming });
    if (!(await ask({ title: t('backup.replaceTitle'), message, yes: t('backup.replace') }))) return;
    await showing('importing', (onProgress) => importBackup(garden, backup, onProgress));
    dropDraft();
    clearGalleryFilter();
    showToast(TRANSLATIONS[backup.settings.language ?? language].t('backup.imported'));
  }

  const exporting = useAction(
    (garden) => showing('exporting', (onProgress) => exportBackup(garden, onProgress)),
    {
      oneAtATime: true,
      failure: 'backup.exportFailed',
      onDone: (result) => result.ok || showToast(t('backup.exportTooLarge'), 'danger'),
    },
  );
  const importing = useAction(confirmAndImport);
  const picking = useAction((garden) => showing('checking', (onProgress) => pickBackup(garden, onProgress)), {
    oneAtATime: true,
    failure: 'backup.unreadable',
    onDone(result) {
      if (result?.ok) importing.run(result.value);
      else if (result) setRefusal(result.refusal);
    },
  });

  return {
    startExport: () => exporting.run(),
    startImport: () => picking.run(),
    progress,
    refusal: refusal && describeRefusal(t, refusal),
  };
}
