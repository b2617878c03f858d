// One table of every kind of write, and what must hold for each.
import { deleteFeeding, logRound, saveFeeding } from '@/lib/actions/feedings';
import { deleteFertilizer } from '@/lib/actions/fertilizers';
import { deleteGroup } from '@/lib/actions/groups';
import { pressNotificationButton } from '@/lib/actions/notification-buttons';
import { pause, resume } from '@/lib/actions/pauses';
import { declineOffer, turnRemindersOn } from '@/lib/actions/reminders';
import { switchPairs } from '@/lib/actions/schedules';
import { changeSettings, deleteAllData } from '@/lib/actions/settings';
import { pairKey } from '@/lib/rules/schedule';

import { buildGarden } from '../../bench/gardens';
import { Phone, ROSES } from '../support/phone';
import { sampleGarden } from '../support/sample-backup';
import { scratchFolder } from '../support/scratch';

const scratch = scratchFolder();

const WRITES = Object.entries({
  'add a group': (phone) => phone.addGroup('Tulsi'),
  'rename a group': (phone) => phone.addGroup('Red roses', { id: 'Roses' }),
  'delete a group': (phone) => phone.act(deleteGroup, 'Roses'),
  'add a fertilizer': (phone) => phone.addFertilizer('Compost', 30),
  'change a cycle': (phone) => phone.addFertilizer('Liquid feed', 7),
  'delete a fertilizer': (phone) => phone.act(deleteFertilizer, 'Liquid feed'),
  'log a feeding over two doses': (phone) => phone.feed('all'),
  'edit a feeding': (phone, id) => phone.edit(id, { groupIds: ['Herbs'] }),
  'delete a feeding': (phone, id) => phone.act(deleteFeeding, id),
  'toggle a pair': (phone) => phone.act(switchPairs, [ROSES], false),
  'remind later': (phone) => phone.move(ROSES, '2026-04-01'),
  'bring a pair back': (phone) => phone.move(ROSES, 'backToCycle'),
  'pause a group': (phone) => phone.act(pause, ['Roses'], '2026-04-01'),
  'resume a group': (phone) => phone.act(resume, ['Aloe']),
  'set feeding months': (phone) => phone.addGroup('Roses', { feedingMonths: [6] }),
  "set a pair's own cycle and dose": (phone) =>
    phone.editSchedule('Roses', { cycleDays: '7', dosageAmount: '2' }),
  'plan a feeding': (phone) => phone.plan('all', '2026-04-01'),
  'log a round': async (phone) => phone.act(logRound, (await phone.rounds())[0]),
  "press a notification's Done": (phone) =>
    phone.act(pressNotificationButton, { ...phone.reminders.pending[0], button: 'done' }),
  "press a notification's Tomorrow": (phone) =>
    phone.act(pressNotificationButton, { ...phone.reminders.pending[0], button: 'tomorrow' }),
  undo: (phone) => phone.act((garden) => garden.undo(phone.latestWrite)),
  pause: (phone) => phone.act(pause, 'garden', '2026-04-01'),
  'accept the offer': (phone) => phone.act(turnRemindersOn, true),
  'change a setting': (phone) => phone.act(changeSettings, { followUps: true }),
  'decline an offer': (phone) => phone.act(declineOffer, 'followUps'),
  'import a backup': (phone) => phone.importFile(sampleGarden(phone.today)),
  'delete all data': (phone) => phone.act(deleteAllData),
});

async function fedPhone(options?) {
  const phone = await Phone.planted(options);
  await phone.addGroup('Aloe');
  await phone.act(pause, ['Aloe'], '2026-04-01');
  const feedingId = await phone.feed(['Roses'], '2026-02-28');
  await phone.editSchedule('Herbs', { dosageAmount: '5' });
  await phone.plan(['Herbs'], phone.today);
  phone.latestWrite = (await phone.move(ROSES, '2026-03-15')).value.replaced;
  return { phone, feedingId };
}

/** Fails the transaction's nth statement, counting from its BEGIN. */
function failStatement(phone, position, fail) {
  let seen = -1;
  phone.connection.beforeStatement = (source) => {
    if (seen >= 0 || source.startsWith('BEGIN')) seen++;
    if (seen === position) fail();
  };
}

describe.each(WRITES)('%s', (_name, write) => {
  test('rebuilds the reminders', async () => {
    const { phone, feedingId } = await fedPhone();
    phone.report = null;
    await write(phone, feedingId);
    expect(phone.report).toMatchObject({ failed: false });
    const pending = phone.reminders.pending;
    await phone.launch();
    expect(phone.reminders.pending).toEqual(pending);
  });

  test('leaves the state that a new start reads', async () => {
    const { phone, feedingId } = await fedPhone();
    await write(phone, feedingId);
    const inOrder = (state) => ({
      ...state,
      schedules: [...state.schedules].sort((a, b) => pairKey(a).localeCompare(pairKey(b))),
    });
    const kept = inOrder(phone.garden.snapshot());
    await phone.launch();
    expect(kept).toMatchObject(inOrder(phone.garden.snapshot()));
  });

  test('leaves the indexes in place', async () => {
    const { phone, feedingId } = await fedPhone();
    const schema = () => phone.connection.all('SELECT sql FROM sqlite_schema ORDER BY name');
    const before = await schema();
    await write(phone, feedingId);
    expect(await schema()).toEqual(before);
  });

  test.each(['an I/O error', 'an error after which SQLite has rolled back'])(
    'loses nothing when any statement meets %s',
    async (fault) => {
      const statements = [];
      const rehearsal = await fedPhone();
      rehearsal.phone.connection.beforeStatement = (source) => statements.push(source);
      await write(rehearsal.phone, rehearsal.feedingId);
      const count = statements.indexOf('COMMIT') - statements.indexOf('BEGIN IMMEDIATE') + 1;
      expect(count).toBeGreaterThan(2);

      const { phone, feedingId } = await fedPhone();
      const { sqlite } = phone.connection;
      const before = phone.connection.dump();
      for (let position = 0; position < count; position++) {
        failStatement(phone, position, () => {
          if (fault !== 'an I/O error' && sqlite.inTransaction) sqlite.exec('ROLLBACK');
          throw new Error(fault);
        });
        await expect(write(phone, feedingId)).rejects.toThrow(fault);
        expect([phone.connection.dump(), phone.pendingDates, sqlite.inTransaction]).toEqual([
          before,
          ['2026-03-15'],
          false,
        ]);
      }
      phone.connection.beforeStatement = () => {};
      await write(phone, feedingId);
      expect(phone.errors).toEqual([]);
    },
  );
});

test('a database file that cannot grow keeps the old data, and takes the write once there is room', async () => {
  const { phone } = await fedPhone({ file: scratch('full.db') });
  const { sqlite } = phone.connection;
  const nursery = buildGarden('nursery', phone.today, 1);
  const before = phone.connection.dump();

  // Room for part of the import, so that it fails in the middle.
  sqlite.pragma('max_page_count = 100');
  await expect(phone.importFile(nursery)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(phone.connection.dump()).toEqual(before);

  sqlite.pragma('max_page_count = 100000');
  await phone.importFile(nursery);
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`);
  const draft = await phone.draft('all', phone.today, nursery.fertilizers[0].id);
  await expect(phone.act(saveFeeding, draft)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(phone.rows('feedingEvents')).toHaveLength(nursery.feedingEvents.length);
  sqlite.close();
});

test('a failed write takes no other down with it', async () => {
  const { phone } = await fedPhone();
  failStatement(phone, 2, () => {
    throw new Error('I/O');
  });
  const outcomes = await Promise.allSettled([phone.addGroup('Aster'), phone.addGroup('Basil')]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(phone.rows('groups').map(({ name }) => name)).toEqual(['Aloe', 'Basil', 'Herbs', 'Roses']);
});
