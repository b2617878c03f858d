import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { pressNotificationButton } from '@/lib/actions/notification-buttons';
import type { ReminderResponse } from '@/lib/reminders/reminders';

import { useStack } from './routes';
import { putSheetAway } from './set-aside-sheet';
import { answerQuestion } from './stores/confirm';
import { revealDueSoon } from './stores/due-soon';
import { showToast } from './stores/toast';
import { useResultToasts } from './use-result-toasts';

/** Takes a notification or its button to "Due soon", and keeps whatever the grower was typing. */
export function useNotificationResponses(): void {
  const garden = useGarden();
  const stack = useStack();
  const { t } = useLocale();
  const toasts = useResultToasts();

  function showCalendar(): void {
    Keyboard.dismiss();
    answerQuestion(false);
    putSheetAway();
    // Going back to the tabs would close an editor, so the Calendar is laid over it instead.
    // On a cold start the navigator has no state yet.
    const editing = stack
      .getState()
      ?.routes.some(({ name }) => name === 'groupEditor' || name === 'fertilizerEditor');
    if (editing) stack.navigate('calendarOverEditor', undefined, { pop: true });
    else stack.navigate('tabs', { screen: 'calendar' }, { pop: true });
  }

  const respond = useEffectEvent(async (response: ReminderResponse) => {
    showCalendar();
    if (response.button === null) return revealDueSoon();
    const result = await pressNotificationButton(garden, response).catch((error: unknown) => {
      showToast(t('common.saveFailed'), 'danger');
      return Promise.reject(error);
    });
    if (!result.ok) revealDueSoon({ outdated: true });
    else if ('dueDates' in result.value) toasts.moved(result.value);
    else toasts.logged(result.value);
  });

  useEffect(() => garden.reminders.onResponse((response) => respond(response)), [garden]);
}
