import { Platform } from 'react-native';

import { deleteGroup } from '@/lib/actions/groups';
import { sendTestReminder, turnRemindersOn } from '@/lib/actions/reminders';
import { changeSettings } from '@/lib/actions/settings';

import { os } from './notification-os';
import { phoneOnRealAdapter, restart } from './real-adapter';

const android = Platform.OS === 'android';
const CHANNEL = 'feeding-reminders-2';
const TOMORROW_AT_EIGHT = Date.parse('2026-03-11T08:00+05:30');

let phone;
let reminders;
beforeEach(async () => {
  phone = await phoneOnRealAdapter();
  ({ reminders } = phone);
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
  expect(await reminders.getPending()).toMatchObject([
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

test('an invalid time never reaches native code, and an all but past one is moved a few seconds on', async () => {
  const item = (fireAt) => ({
    id: 'due-a',
    fireAt,
    date: '2026-03-10',
    time: '09:00',
    title: 't',
    body: 'b',
  });
  await expect(reminders.schedule([item(NaN)])).rejects.toThrow('no valid time');
  expect(os.requests.size).toBe(0);
  await reminders.schedule([item(phone.now + 500)]);
  expect(os.requests.get('due-a').trigger).toMatchObject({ type: 'date', timestamp: phone.now + 5000 });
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

  test.each([
    ['a new phone', undefined, 6],
    ['a channel that was made quiet', 4, 4],
    ['a blocked channel', 2, 2],
  ])(
    "there is one channel, which vibrates and keeps the grower's choice, after %s",
    async (_name, earlier, importance) => {
      os.channels = new Map(earlier && [['feeding-reminders', { importance: earlier }]]);
      await restart(phone);
      expect([...os.channels.values()]).toMatchObject([{ enableVibrate: true, importance }]);
    },
  );

  test('where the channel calls throw, reminders can be switched on and are scheduled', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await phone.act(changeSettings, { remindersEnabled: false });
    await phone.feed(['Roses']);
    os.beforeCall = (name) => name.includes('Channel') && Promise.reject(new Error('no provider'));
    await phone.launch();
    expect(await phone.act(turnRemindersOn)).toBe(true);
    expect(phone.status).toMatchObject({ state: 'next', reminder: { date: '2026-03-24' } });
    expect(logged).toHaveBeenCalledWith(new Error('no provider'));
  });

  test('a blocked channel counts as denied', async () => {
    os.answer = os.permission;
    os.channels.get(CHANNEL).importance = 2;
    await phone.launch();
    expect(phone.status).toEqual({ state: 'blocked', canAsk: false });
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

describe('the tray', () => {
  const inTray = () => os.presented.map(({ request }) => request.identifier);

  beforeEach(async () => {
    await phone.act(changeSettings, { followUps: true });
    await phone.feed('all', '2026-02-25');
    phone.now = phone.zone.instantOf('2026-03-14', '09:00');
    for (const day of [11, 12, 14]) os.deliver(`due-2026-03-${day}`);
  });

  test('keeps only the newest reminder', async () => {
    await restart(phone);
    expect(inTray()).toEqual(['due-2026-03-14']);
  });

  test('counts one that is shown late as the newest', async () => {
    phone.now = phone.zone.instantOf('2026-03-18', '08:10');
    await restart(phone);
    expect(inTray()).toEqual(['due-2026-03-18']);
  });

  test.each([
    ['fed', () => phone.feed(['Roses'])],
    ['deleted', () => phone.act(deleteGroup, 'Roses')],
    ['moved', () => phone.plan(['Roses'], 'tomorrow')],
    ['given another dose', () => phone.editSchedule('Roses', { dosageAmount: '5' })],
  ])('is empty once one of its groups is %s', async (_name, change) => {
    await change();
    expect(inTray()).toEqual([]);
  });
});

test('the tap that launched the app is reported once, and so is each later one', async () => {
  await phone.feed(['Roses']);
  const notification = os.deliver('due-2026-03-24');
  const listener = jest.fn(async () => {});
  os.respond(notification);
  const stop = reminders.onResponse(listener);
  os.respond(notification);
  await phone.settle();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(os.lastResponse).toBeNull();

  for (let time = 0; time < 2; time++) {
    os.respond({ ...notification, date: 2 });
    await phone.settle();
  }
  stop();
  await restart(phone);
  phone.reminders.onResponse(listener)();
  expect(listener).toHaveBeenCalledTimes(2);
});
