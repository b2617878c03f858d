// The release bundle as it ships: tree-shaken, minified, with inline requires and the React Compiler.
// It runs in Node, not in Hermes, and only the native side is stood in for.
import { randomUUID } from 'node:crypto';

import { os } from '../native/notification-os';
import { NodeFiles } from '../support/node-sqlite';
import { scratchFolder } from '../support/scratch';
import { startProcess } from './app-process';
import { eraseFiles } from './expo-modules';
import { growerUsing } from './grower';
import { Platform } from './platform';

const REMINDER = 'due-2026-03-24';
const TRIGGERS = {
  android: { type: 'date', timestamp: Date.parse('2026-03-24T08:00') },
  ios: { type: 'calendar', year: 2026, month: 3, day: 24, hour: 8, minute: 0 },
};

const scratch = scratchFolder();
let databases;
const rows = (table) => databases.connection.dump()[table];

function startAt(time) {
  jest.setSystemTime(new Date(time));
  return startProcess(databases);
}

async function openAppAt(time) {
  const grower = growerUsing(await startAt(time));
  await grower.pause();
  return grower;
}

async function killApp() {
  jest.clearAllTimers();
  os.responseListeners.clear();
  await databases.connection.close();
}

beforeEach(() => {
  databases = new NodeFiles(scratch(`${randomUUID()}.db`));
  eraseFiles();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  os.reset();
  os.permission = { status: 'undetermined', granted: false, canAskAgain: true };
  os.answer = { status: 'granted', granted: true, canAskAgain: true };
});

afterEach(killApp);

test('Reanimated is loaded for the first sheet, so that the first screen does not wait for it', async () => {
  const app = await startAt('2026-03-10T10:00');
  await app.wait(1000);
  expect(app.globals()).not.toContain('__reanimatedModuleProxy');
  await growerUsing(app).tap('log-feeding');
  expect(app.globals()).toContain('__reanimatedModuleProxy');
});

test('a grower logs a feeding, is reminded, presses Done, and finds it all after a restart', async () => {
  let grower = await openAppAt('2026-03-10T10:00');

  await grower.tap('tab-groups', 'add-group');
  await grower.type('field-name', 'Roses');
  await grower.tap('save', 'tab-fertilizers', 'add-fertilizer');
  await grower.type('field-name', 'Liquid feed');
  await grower.type('field-amount', '10');
  await grower.type('field-cycle', '14');
  await grower.tap('save');
  expect(rows('groups')).toMatchObject([{ name: 'Roses' }]);
  expect(rows('fertilizers')).toMatchObject([{ name: 'Liquid feed', dosageAmount: 10, cycleDays: 14 }]);

  await grower.tap('tab-calendar', 'log-feeding', 'all-groups', 'save');
  expect(grower.read('toast')).toEqual([expect.stringContaining('Logged for 1 group')]);
  expect(rows('eventGroups')).toMatchObject([{ groupName: 'Roses', date: '2026-03-10' }]);
  expect(os.requests.size).toBe(0);

  await grower.tap('accept-offer');
  expect(os.prompts).toBe(1);
  expect(os.requests.get(REMINDER)).toMatchObject({
    content: { title: expect.stringMatching(/Roses.*Liquid feed/) },
    trigger: TRIGGERS[Platform.OS],
  });

  await killApp();
  const notification = os.deliver(REMINDER);
  expect(os.buttonsOf(notification)).toContainEqual(expect.objectContaining({ identifier: 'done' }));
  os.respond(notification, 'done');
  grower = await openAppAt('2026-03-24T08:05');
  expect(grower.read('toast')).toEqual([expect.stringContaining('Logged for 1 group')]);
  expect(rows('schedules')).toMatchObject([{ lastFedDate: '2026-03-24', nextDueDate: '2026-04-07' }]);
  expect(os.presented).toEqual([]);
  expect([...os.requests.keys()]).toContain('due-2026-04-07');

  await killApp();
  grower = await openAppAt('2026-03-25T10:00');
  expect(grower.read('feeding-dot')).toHaveLength(2);
  await grower.tap('tab-groups');
  expect(grower.read('group-row')).toEqual([expect.stringContaining('Roses')]);
  await grower.tap('tab-fertilizers');
  expect(grower.read('fertilizer-card')).toEqual([expect.stringContaining('Liquid feed')]);
  expect(rows('feedingEvents')).toHaveLength(2);
});
