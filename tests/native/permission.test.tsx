// Permission that comes and goes, and Android's hibernation, from the stand-in OS to the screens.
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { pause } from '@/lib/actions/pauses';
import { turnRemindersOn } from '@/lib/actions/reminders';
import { changeSettings } from '@/lib/actions/settings';

import { os } from './notification-os';
import { openApp, tap } from './open-app';
import { phoneOnRealAdapter, restart } from './real-adapter';

const android = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
/** Android 13 may ask again after a refusal or a revocation. iOS may not. */
const WITHHELD = { status: 'denied', granted: false, canAskAgain: android };

let phone;
beforeEach(async () => {
  phone = await phoneOnRealAdapter();
  await phone.feed(['Roses']);
});

const expectStatus = (text) =>
  waitFor(() => expect(screen.getByTestId('reminder-status')).toHaveTextContent(text));

describe.each([
  ['revoked', async () => {}],
  [
    'refused',
    () => phone.act(changeSettings, { remindersEnabled: false }).then(() => phone.act(turnRemindersOn)),
  ],
])('a permission that is %s', (_name, withhold) => {
  beforeEach(async () => {
    os.permission = os.answer = WITHHELD;
    await withhold();
    await restart(phone);
  });

  test("is warned of in every launch, and reminders come back with it, without the app's button", async () => {
    await restart(phone);
    expect([await phone.notice(), os.requests.size]).toEqual([{ kind: 'status' }, 0]);
    os.permission = GRANTED;
    await restart(phone);
    expect([await phone.notice(), [...os.requests.keys()]]).toEqual([null, ['due-2026-03-24']]);
  });

  test('leaves reminders off for good once the grower says "No, thanks"', async () => {
    const { foreground } = await openApp(phone);
    await expectStatus(android ? /blocked.*Allow$/ : /blocked.*Open settings$/);
    await tap('other-answer');
    await expectStatus(/Reminders are off/);
    os.permission = GRANTED;
    await foreground();
    await tap('tab-settings');
    expect(screen.getByTestId('reminders-switch')).not.toBeChecked();
    expect(os.requests.size).toBe(0);
  });
});

test('"Keep reminding" looks off while reminders are, and turns both on', async () => {
  await phone.act(changeSettings, { followUps: true, remindersEnabled: false });
  await openApp(phone);
  await tap('tab-settings');
  expect(screen.getByTestId('follow-ups-switch')).not.toBeChecked();
  await tap('follow-ups-switch');
  await expectStatus(/Next reminder/);
  expect(screen.getByTestId('follow-ups-switch')).toBeChecked();
});

test('before a rest of over 60 days, Android alone asks to turn off hibernation, and opens that page', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await phone.act(pause, 'garden', '2026-05-09');
  expect(phone.status.mayHibernate).toBe(false);
  await phone.act(pause, 'garden', '2026-05-10');
  await openApp(phone);
  await expectStatus(android ? /Pause app activity if unused/ : /Sun 10 May, around\s08:00$/);
  if (android) await tap('mend-reminders');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(android ? 1 : 0));
});
