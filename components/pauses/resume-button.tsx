import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useAction } from '@/hooks/use-action';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { resume, type PauseTarget } from '@/lib/actions/pauses';

import { Button } from '../ui/button';

interface Props {
  target: PauseTarget;
  spokenLabel?: string;
  testID: string;
}

export function ResumeButton({ target, ...button }: Props): ReactElement {
  const { t } = useLocale();
  const toasts = useResultToasts();
  const run = useAction(resume, {
    oneAtATime: true,
    onDone: (replaced) => toasts.undoable(t('pause.resumed'), replaced),
  });
  return <Button {...button} variant="link" label={t('pause.resume')} onPress={() => run(target)} />;
}
