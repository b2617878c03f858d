// The keyboard, screen readers and thumbs, as React Native reports them on a phone.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { Phone } from '../support/phone';
import { openApp, tap } from './open-app';

let phone;
beforeEach(async () => {
  jest.clearAllMocks();
  phone = await Phone.planted();
  await phone.feed(['Roses'], '2026-02-24');
  await openApp(phone);
});

test('a dialog puts the keyboard away, takes the focus, and closes on the escape gesture', async () => {
  await tap('tab-settings');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('delete-all');
  const dialog = await screen.findByLabelText('Delete all data?');
  expect(dismiss).toHaveBeenCalledTimes(1);
  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall).toMatchObject([
      { props: { children: 'Delete all data?' } },
      'focus',
    ]),
  );
  await fireEvent(dialog, 'accessibilityEscape');
  expect(screen.queryByTestId('confirm')).toBeNull();
});

test('a sheet takes the focus, and hides the screen beneath from a screen reader', async () => {
  await tap('remind-later');
  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall).toMatchObject([
      { props: { children: 'Next feeding' } },
      'focus',
    ]),
  );
  expect(screen.queryByTestId('today-card')).toBeNull();
});

test("while the keyboard is up, a sheet's foot is Save alone", async () => {
  const keyboard = (event) =>
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300, screenY: 340 } }));
  await tap('log-round');
  await screen.findByTestId('next-due');
  await keyboard('keyboardDidShow');
  expect([screen.queryByTestId('next-due'), screen.getAllByTestId('save').length]).toEqual([null, 1]);
  await keyboard('keyboardDidHide');
  await screen.findByTestId('next-due');
});

test("a field's refusal is announced at each try, and so is an import's", async () => {
  const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  await tap('tab-groups', 'add-group', 'save', 'save');
  await waitFor(() => expect(announced()).toEqual(['Enter a name.', 'Enter a name.']));
  phone.fileToPick = Buffer.from('[');
  await tap('back', 'tab-settings', 'import-backup');
  await waitFor(() => expect(announced().at(-1)).toContain("isn't valid JSON"));
});

test('the tabs have a role that this system speaks', () => {
  expect(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: /Calendar/ })).toBeSelected();
});

test.each([
  [false, 10_000],
  [true, 30_000],
])('with a screen reader %j, Undo stays %i ms', async (on, lasts) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(on);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });
  try {
    await tap('round-done');
    await screen.findByTestId('undo');
    await act(() => jest.advanceTimersByTimeAsync(lasts - 1000));
    expect(screen.queryByTestId('undo')).not.toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByTestId('undo')).toBeNull();
  } finally {
    jest.useRealTimers();
  }
});

test("a double tap is told by the touches' own times and places", async () => {
  const touch = (testId, timestamp) =>
    fireEvent.press(screen.getAllByTestId(testId)[0], { nativeEvent: { pageX: 200, pageY: 300, timestamp } });
  await touch('remind-later', 1000);
  await touch('later-skipRound', 1150);
  expect(phone.schedule().plannedOn).toBeNull();
  await touch('later-tomorrow', 1400);
  await screen.findByTestId('undo');
  expect(phone.schedule().plannedOn).toBe('2026-03-11');
});
