import { Platform } from 'react-native';

import { sendTestReminder } from '@/lib/actions/reminders';
import { changeSettings } from '@/lib/actions/settings';
import { createReminders } from '@/utils/notifications';

import { Phone } from '../support/phone';
import { os } from './notification-os';

jest.mock(
  'expo-notifications/build/NotificationScheduler',
  () => jest.requireActual('./notification-os').scheduler,
);
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => jest.requireActual('./notification-os').permissions,
);
jest.mock(
  'expo-notifications/build/NotificationChannelManager',
  () => jest.requireActual('./notification-os').channels,
);
jest.mock(
  'expo-notifications/build/NotificationPresenterModule',
  () => jest.requireActual('./notification-os').presenter,
);
jest.mock(
  'expo-notifications/build/NotificationsEmitterModule',
  () => jest.requireActual('./notification-os').emitter,
);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationCategoriesModule', () => ({}));
jest.mock('expo-notifications/build/BackgroundNotificationTasksModule', () => ({}));
jest.mock('expo-notifications/build/BadgeModule', () => ({}));
jest.mock('expo-notifications/build/PushTokenManager', () => ({}));
jest.mock('expo-notifications/build/ServerRegistrationModule', () => ({}));
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => ({
  addListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

const android = Platform.OS === 'android';
const CHANNEL = 'feeding-reminders';
const TOMORROW_AT_EIGHT = Date.parse('2026-03-11T08:00+05:30');

let phone;
let reminders;
beforeEach(async () => {
  os.reset();
  phone = await Phone.planted();
  jest.spyOn(Date, 'now').mockImplementation(() => phone.now);
  phone.reminders = reminders = createReminders();
  await phone.launch();
});

test('a pair due tomorrow is one request with the trigger that this platform needs', async () => {
  await phone.feed(['Roses'], '2026-02-25');
  expect([...os.requests.values()].map(({ identifier, trigger }) => ({ identifier, trigger }))).toEqual([
    {
      identifier: 'due-2026-03-11',
      trigger: android
        ? { type: 'date', timestamp: TOMORROW_AT_EIGHT, channelId: CHANNEL }
        : { type: 'calendar', repeats: false, year: 2026, month: 3, day: 11, hour: 8, minute: 0 },
    },
  ]);
  expect(await reminders.getPending()).toEqual([
    {
      id: 'due-2026-03-11',
      title: 'Feeding due: Roses – Liquid feed',
      fireAt: TOMORROW_AT_EIGHT,
      date: '2026-03-11',
      time: '08:00',
    },
  ]);
  await phone.act(changeSettings, { remindersEnabled: false });
  expect(os.requests.size).toBe(0);
  expect(phone.errors).toEqual([]);
});

test('the status names the nearest reminder, in whatever order the system lists them', async () => {
  await phone.feed(['Roses'], '2026-02-25');
  await phone.feed(['Herbs']);
  expect(phone.status).toMatchObject({ state: 'next', reminder: { date: '2026-03-11' } });
});

test('an invalid or all but past time never reaches native code, and the rest are still scheduled', async () => {
  const item = (id, fireAt) => ({ id, fireAt, date: '2026-03-11', time: '08:00', title: 't', body: 'b' });
  const items = [item('due-a', NaN), item('due-b', phone.now + 500), item('due-c', TOMORROW_AT_EIGHT)];
  await expect(reminders.schedule(items)).rejects.toThrow('1 of 3');
  expect([...os.requests.keys()]).toEqual(['due-c']);
});

const PERMISSIONS = android
  ? [
      ['never asked', { status: 'denied', granted: false, canAskAgain: true }, 'unasked'],
      ['refused for good', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
      ['granted but switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
    ]
  : [
      [
        'never asked',
        { status: 'undetermined', granted: false, canAskAgain: true, ios: { status: 0 } },
        'unasked',
      ],
      ['refused', { status: 'denied', granted: false, canAskAgain: false, ios: { status: 1 } }, 'denied'],
      [
        'provisional',
        { status: 'undetermined', granted: false, canAskAgain: true, ios: { status: 3 } },
        'granted',
      ],
    ];

test.each(PERMISSIONS)('permission that is %s is read without a prompt', async (_name, native, expected) => {
  os.permission = native;
  expect(await reminders.getPermission()).toBe(expected);
  expect(os.prompts).toBe(0);
});

test('the prompt is shown unless permission is already given', async () => {
  expect(await reminders.requestPermission()).toBe('granted');
  expect(os.prompts).toBe(0);
  os.answer = os.permission;
  os.permission = PERMISSIONS[0][1];
  expect(await reminders.requestPermission()).toBe('granted');
  os.permission = os.answer = PERMISSIONS[0][1];
  expect(await reminders.requestPermission()).toBe('denied');
  expect(os.prompts).toBe(2);
});

if (android) {
  test("the channel is named in the app's language", async () => {
    expect(os.channels.get(CHANNEL).name).toBe('Feeding reminders');
    await phone.act(changeSettings, { language: 'hi' });
    expect(os.channels.get(CHANNEL).name).toBe('खाद के रिमाइंडर');
  });

  test('a blocked channel counts as denied', async () => {
    os.answer = os.permission;
    os.channels.get(CHANNEL).importance = 2;
    await phone.launch();
    expect(phone.status).toEqual({ state: 'blocked' });
    expect((await phone.settings()).remindersEnabled).toBe(false);
    expect(await reminders.requestPermission()).toBe('denied');
  });
}

test('a test notification shows at once and is not pending', async () => {
  await phone.act(sendTestReminder);
  expect(os.presented).toMatchObject([
    {
      request: {
        content: { title: 'Test reminder' },
        trigger: android ? { type: 'channel', channelId: CHANNEL } : null,
      },
    },
  ]);
  expect(await reminders.getPending()).toEqual([]);
});

test('a delivered reminder is dismissed once it is fed', async () => {
  await phone.feed(['Roses'], '2026-02-24');
  os.presented.push({ request: { identifier: 'due-2026-03-10', content: {} } });
  await phone.launch();
  expect(await reminders.getDelivered()).toEqual(['due-2026-03-10']);
  await phone.feed(['Roses']);
  expect(os.presented).toEqual([]);
});

test('the tap that launched the app is reported once, and so is each later one', () => {
  const listener = jest.fn();
  os.tap('due-2026-03-10', 1);
  const stop = reminders.onTap(listener);
  os.tap('due-2026-03-10', 1);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(os.lastResponse).toBeNull();

  os.tap('due-2026-03-10', 2);
  stop();
  createReminders().onTap(listener)();
  expect(listener).toHaveBeenCalledTimes(2);
});
