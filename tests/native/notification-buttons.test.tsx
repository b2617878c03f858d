// "Done" and "Tomorrow", from the stand-in OS through the real adapter to the screens.
import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteGroup } from '@/lib/actions/groups';
import { changeSettings } from '@/lib/actions/settings';

import { ROSES } from '../support/phone';
import { os } from './notification-os';
import { openApp, tap, type } from './open-app';
import { phoneOnRealAdapter, restart } from './real-adapter';

const OUTDATED = /already answered, or has changed/;

let phone;
let notification;
beforeEach(async () => {
  phone = await phoneOnRealAdapter();
  // Aloe rides along as "Still waiting", and no button may touch it.
  await phone.addGroup('Aloe');
  await phone.feed(['Aloe'], '2026-02-01');
  await phone.feed(['Roses', 'Herbs'], '2026-02-25');
  phone.now = phone.zone.instantOf('2026-03-11', '08:05');
  notification = os.deliver('due-2026-03-11');
});

const stored = () =>
  ['Aloe', 'Herbs', 'Roses'].map(
    (group) => `${phone.schedule(group).lastFedDate} ${phone.schedule(group).plannedOn}`,
  );

test("both buttons open the app, and follow the app's language", async () => {
  expect(os.buttonsOf(notification)).toEqual([
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
    { identifier: 'tomorrow', buttonTitle: 'Tomorrow', options: { opensAppToForeground: true } },
  ]);
  await phone.act(changeSettings, { language: 'hi' });
  expect(os.buttonsOf(notification)[0].buttonTitle).toBe('दे दी');
});

describe.each([
  { button: 'done', toast: 'Logged for 2 groups', result: '2026-03-11 null', lateResult: '2026-03-12 null' },
  {
    button: 'tomorrow',
    toast: 'Next due Thu 12 Mar.',
    result: '2026-02-25 2026-03-12',
    lateResult: '2026-02-25 2026-03-13',
  },
])('$button', ({ button, toast, result, lateResult }) => {
  const press = (pressed = notification) => act(() => os.respond(pressed, button));

  async function expectResult(expected = result) {
    await screen.findByTestId('undo');
    expect(stored()).toEqual(['2026-02-01 null', expected, expected]);
  }

  test('from a cold start acts, leaves the tray, and is not taken up at the next start', async () => {
    os.respond(notification, button);
    await restart(phone);
    await openApp(phone);
    await screen.findByText(toast);
    await expectResult();
    await waitFor(() => expect([os.presented, os.lastResponse]).toEqual([[], null]));
  });

  test("pressed twice acts once, and leaves the first one's Undo alone", async () => {
    const before = stored();
    await openApp(phone);
    await press();
    await press();
    await press({ ...notification, date: 99 });
    await screen.findByText(OUTDATED);
    await expectResult();
    await tap('undo');
    await waitFor(() => expect([stored(), phone.rows('feedingEvents').length]).toEqual([before, 2]));
  });

  test('a day late acts on that day, even after a rename', async () => {
    phone.now = phone.zone.instantOf('2026-03-12', '19:00');
    await phone.addGroup('Albas', { id: 'Roses' });
    await openApp(phone);
    await press();
    await expectResult(lateResult);
  });

  test.each([
    ['fed', () => phone.feed(['Roses'])],
    ['moved', () => phone.move(ROSES, 'inThreeDays')],
    ['added', () => phone.feed(['Aloe'], '2026-02-25')],
    ['deleted', () => phone.act(deleteGroup, 'Roses')],
    ['given another dose', () => phone.addFertilizer('Liquid feed', 14, { dosageAmount: '20' })],
  ])('after a pair was %s writes nothing, and says so', async (_name, change) => {
    await change();
    const before = phone.connection.dump();
    await openApp(phone);
    await tap('tab-groups');
    await press();
    await screen.findByText(OUTDATED);
    expect(phone.connection.dump()).toEqual(before);
  });

  test('over an open draft acts, and keeps the draft', async () => {
    await openApp(phone);
    await tap('log-feeding');
    await type('field-note', 'Half typed');
    await press();
    await expectResult();
    await tap('log-feeding');
    expect(await screen.findByTestId('field-note')).toHaveDisplayValue('Half typed');
  });

  test('that cannot be saved says so, and can be pressed again', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await openApp(phone);
    phone.connection.beforeStatement = (source) => source === 'COMMIT' && Promise.reject(new Error('I/O'));
    await press();
    await screen.findByText("Couldn't save, try again");
    phone.connection.beforeStatement = () => {};
    await press();
    await expectResult();
  });
});
