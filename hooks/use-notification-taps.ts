import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useGarden } from '@/contexts/garden';

import { useStack } from './routes';
import { answerQuestion } from './stores/confirm';
import { parkDraft } from './stores/feeding-draft';
import { useReminderStore } from './stores/reminders';

/** Takes a tapped notification to "Due soon", and keeps whatever the grower was typing. */
export function useNotificationTaps(): void {
  const { reminders } = useGarden();
  const stack = useStack();

  useEffect(
    () =>
      reminders.onTap(() => {
        Keyboard.dismiss();
        answerQuestion(false);
        parkDraft();
        useReminderStore.setState({ revealDueSoon: true, postponing: null });
        // Going back to the tabs would close an editor, so the Calendar is laid over it instead.
        // On a cold start the navigator has no state yet.
        const editing = stack
          .getState()
          ?.routes.some(({ name }) => name === 'groupEditor' || name === 'fertilizerEditor');
        if (editing) stack.navigate('calendarOverEditor', undefined, { pop: true });
        else stack.navigate('tabs', { screen: 'calendar' }, { pop: true });
      }),
    [reminders, stack],
  );
}
