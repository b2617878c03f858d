import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/app/app';
import { createRuntime } from '@/app/runtime';
import { useSetAsideSheet } from '@/hooks/set-aside-sheet';
import { useConfirmStore } from '@/hooks/stores/confirm';
import { useDueSoonRequest } from '@/hooks/stores/due-soon';
import { useGalleryFilter } from '@/hooks/stores/gallery-filter';
import { useHeldRounds } from '@/hooks/stores/held-rounds';
import { useReminderReport } from '@/hooks/stores/reminder-report';
import { useSheetStore } from '@/hooks/stores/sheet';
import { useToastStore } from '@/hooks/stores/toast';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The system's dialog. Tests answer it through its props.
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function SystemDialog(props) {
    return <View {...props} testID="system-dialog" />;
  };
});

// The first render also compiles the components, which is slow on a cold cache.
configure({ asyncUtilTimeout: 20_000 });

function captureListeners(module) {
  const listeners = [];
  jest.spyOn(module, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

/** Renders the whole app as native components, on the phone's database and faked OS. */
export async function openApp(phone) {
  const stores = [
    useConfirmStore,
    useDueSoonRequest,
    useGalleryFilter,
    useHeldRounds,
    useReminderReport,
    useSetAsideSheet,
    useSheetStore,
    useToastStore,
  ];
  for (const store of stores) store.setState(store.getInitialState(), true);
  const backListeners = captureListeners(BackHandler);
  const stateListeners = captureListeners(AppState);
  const runtime = createRuntime(phone.services);
  // Its timers would keep Jest alive.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  await runtime.start();
  await render(<App runtime={runtime} />);
  return {
    pressBack: () => act(() => backListeners.findLast((listener) => listener())),
    foreground: () => act(() => stateListeners.forEach((listener) => listener('active'))),
  };
}

export async function tap(...testIds) {
  for (const testId of testIds) await fireEvent.press((await screen.findAllByTestId(testId))[0]);
}

export async function tapText(text) {
  await fireEvent.press(await screen.findByText(text));
}

export async function type(testId, text) {
  await fireEvent.changeText(await screen.findByTestId(testId), text);
}
