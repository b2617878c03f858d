import { useState, type ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useToday } from '@/hooks/stores/now';
import { useAction } from '@/hooks/use-action';
import { useReminderStatus } from '@/hooks/use-reminder-controls';
import { pauseUntil } from '@/lib/actions/put-off';
import type { Problem } from '@/lib/field-rules';
import type { LocalDate } from '@/lib/model';
import { isPaused } from '@/lib/reminders/days';
import { laterRange } from '@/lib/reminders/later';

import { FutureDateField } from '../forms/future-date-field';

export function PauseField({ pausedUntil }: { pausedUntil: LocalDate | null }): ReactElement {
  const { t, dates } = useLocale();
  const today = useToday();
  const status = useReminderStatus();
  const [problem, setProblem] = useState<Problem>();
  const pause = useAction(pauseUntil, {
    onDone: (result) => setProblem(result.ok ? undefined : result.refusal),
  });

  function hint(): string {
    if (status?.state !== 'paused') return t('settings.pauseHint');
    return status.reminder
      ? t('status.next', { when: dates.when(status.reminder) })
      : t('settings.noUpcoming');
  }

  return (
    <FutureDateField
      {...laterRange(today)}
      label={t('settings.pause')}
      hint={hint()}
      blank={t('settings.notPaused')}
      value={isPaused(pausedUntil, today) ? pausedUntil : null}
      problem={problem}
      onChange={pause}
      testID="field-pause"
    />
  );
}
