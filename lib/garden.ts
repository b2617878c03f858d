import { readCheckedState } from './db/checks';
import type { Database, Reader } from './db/database';
import { faultOf } from './db/faults';
import { storeNotificationIds } from './db/notification-ids';
import { followPermission } from './db/settings';
import { stateAfter } from './db/state';
import type { Storage } from './db/storage';
import type { TableName } from './db/tables';
import { createWriter, type Replaced, type Writer } from './db/writer';
import { createRebuild } from './reminders/rebuild';
import type { ReminderReport } from './reminders/status';
import type { GardenState } from './rules/garden-state';
import type { Device, Services } from './services';
import type { Moment } from './time/clock';

export interface Transaction {
  writer: Writer;
  /** As it was when the transaction began. */
  state: GardenState;
  moment: Moment;
}

/** The grower's data and the device around it. It offers no way to write that skips the reminders. */
export interface Garden extends Device, Pick<Storage, 'eraseTraces' | 'readSetAside'> {
  /** Once the writes under way have ended. The first call reads it, and checks the file. */
  state(): Promise<GardenState>;
  /** The state now, once it has been read. This is its one home: screens select from it. */
  snapshot(): GardenState;
  /** Tells of each new state. Returns its stop function. */
  subscribe(listener: () => void): () => void;
  read: Database['read'];
  /** The one write path: a transaction and, if it changed anything, fresh screens and fresh reminders. */
  write<Value>(change: (transaction: Transaction) => Promise<Value>): Promise<Value>;
  /** Puts back what the grower's latest write replaced. Says false for any earlier write. */
  undo(replaced: Replaced): Promise<boolean>;
  /** Schedules every reminder again, since Android's list does not prove that an alarm is armed. */
  rebuildReminders(): Promise<void>;
}

interface GardenListeners {
  /** Resolves once the screens have the new history, so that a result is shown together with its cause. */
  onChange(tables: ReadonlySet<TableName>): Promise<void>;
  /** The rebuild after a write waits for this, so that the screen is drawn first. */
  whenDrawn(): Promise<void>;
  onReport(report: ReminderReport): void;
  onDamage(error: unknown): void;
}

export function createGarden(
  { storage, ...device }: Services,
  database: Database,
  listeners: GardenListeners,
): Garden {
  let known: GardenState | null = null;
  let latestWrite: Replaced | null = null;
  const subscribers = new Set<() => void>();

  async function knownState(reader: Reader): Promise<GardenState> {
    return (known ??= await readCheckedState(reader));
  }

  function snapshot(): GardenState {
    if (known === null) throw new Error('The state has not been read yet');
    return known;
  }

  function noticeDamage(error: unknown): never {
    if (faultOf(error) === 'damaged') listeners.onDamage(error);
    throw error;
  }

  const read: Garden['read'] = (job) => database.read(job).catch(noticeDamage);
  const state: Garden['state'] = () => read(knownState);

  const write: Garden['write'] = async (change) => {
    const { value, writer } = await database
      .transaction(
        async (sql) => {
          const writer = createWriter(sql);
          const before = await knownState(writer);
          const value = await change({ writer, state: before, moment: device.clock() });
          return { value, writer, after: await stateAfter(writer, before) };
        },
        ({ after }) => (known = after),
      )
      .catch(noticeDamage);
    if (writer.changedTables.size > 0) {
      latestWrite = writer.replaced;
      // The write has succeeded, whatever becomes of the screens and the reminders.
      await listeners.onChange(writer.changedTables).catch(device.logError);
      for (const subscriber of subscribers) subscriber();
      void listeners.whenDrawn().then(() => rebuild('changes'));
    }
    return value;
  };

  const rebuild = createRebuild({
    ...device,
    state,
    onReport: listeners.onReport,
    followPermission: (granted) => write((transaction) => followPermission(transaction, granted)),
    storeIds: (ids) => storeNotificationIds(database, () => snapshot().schedules, ids),
  });

  return {
    ...device,
    eraseTraces: storage.eraseTraces,
    readSetAside: storage.readSetAside,
    state,
    snapshot,
    subscribe(listener) {
      subscribers.add(listener);
      return () => subscribers.delete(listener);
    },
    read,
    write,
    rebuildReminders: () => rebuild('all'),
    undo: (replaced) =>
      write(async ({ writer }) => {
        if (replaced !== latestWrite) return false;
        for (const putBack of replaced) await putBack(writer);
        return true;
      }),
  };
}
