import { useState } from 'react';

import { pickBackup } from '@/lib/actions/backup';
import type { Backup, BackupRefusal } from '@/lib/backup/format';
import type { OnProgress } from '@/lib/backup/progress';
import type { Device } from '@/lib/services';

import { useActionOn } from './use-action';

type Step = 'exporting' | 'checking' | 'importing';

export interface BackupSteps {
  progress: { step: Step; done: number } | null;
  /** Why the last file was refused. It stays until the next step, since it may have to be copied out. */
  refusal: BackupRefusal | null;
  clearRefusal: () => void;
  withProgress: <Value>(step: Step, work: (onProgress: OnProgress) => Promise<Value>) => Promise<Value>;
  /** Lets the grower choose a file, and hands it on if it is a valid backup. */
  pick: (onValid: (backup: Backup) => void) => void;
}

/** What Settings and the screen for a damaged database share of exporting and importing. */
export function useBackupSteps(device: Device): BackupSteps {
  const [progress, setProgress] = useState<BackupSteps['progress']>(null);
  const [refusal, setRefusal] = useState<BackupRefusal | null>(null);

  const withProgress: BackupSteps['withProgress'] = (step, work) => {
    setRefusal(null);
    return work((done) => setProgress({ step, done })).finally(() => setProgress(null));
  };

  async function pickAndCheck(_device: Device, onValid: (backup: Backup) => void): Promise<void> {
    const result = await withProgress('checking', (onProgress) => pickBackup(device, onProgress));
    if (result?.ok) onValid(result.value);
    else if (result) setRefusal(result.refusal);
  }

  const pick = useActionOn(device, pickAndCheck, { oneAtATime: true, failure: 'backup.unreadable' });
  return { progress, refusal, withProgress, pick, clearRefusal: () => setRefusal(null) };
}
