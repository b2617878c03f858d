import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import type { BackupSteps } from '@/hooks/use-backup-steps';
import { describeRefusal } from '@/lib/backup/describe';

import { InView } from './ui/in-view';
import { ProgressDialog } from './ui/progress-dialog';
import { Refusal } from './ui/refusal';

/** The progress of an export or an import, and the reason why a file was refused. */
export function BackupFeedback({ steps: { refusal, progress } }: { steps: BackupSteps }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      {refusal && (
        <InView testID="import-refusal">
          <Refusal>{[t('backup.refused'), describeRefusal(t, refusal)].join('\n')}</Refusal>
        </InView>
      )}
      {progress && <ProgressDialog label={t(`backup.${progress.step}`)} done={progress.done} />}
    </>
  );
}
