import type { Moment } from './clock';
import { readCheckedState } from './db/checks';
import type { Database, Reader } from './db/database';
import { faultOf } from './db/faults';
import { storeNotificationIds } from './db/schedules';
import { followPermission } from './db/settings';
import { readState } from './db/state';
import type { Storage } from './db/storage';
import { TABLE_NAMES, type TableName } from './db/tables';
import { createWriter, type Replaced, type Writer } from './db/writer';
import type { GardenState } from './garden-state';
import { createRebuild } from './reminders/rebuild';
import type { ReminderReport } from './reminders/status';
import type { Device, Services } from './services';

export interface Transaction {
  writer: Writer;
  /** As it was when the transaction began. */
  state: GardenState;
  moment: Moment;
}

/** The grower's data and the device around it. It offers no way to write that skips the reminders. */
export interface Garden extends Device, Pick<Storage, 'eraseTraces' | 'readSetAside'> {
  state(): Promise<GardenState>;
  read: Database['read'];
  /** The one write path: a transaction and, if it changed anything, fresh screens and fresh reminders. */
  write<Value>(change: (transaction: Transaction) => Promise<Value>): Promise<Value>;
  /** Puts back what the grower's latest write replaced. Says false for any earlier write. */
  undo(replaced: Replaced): Promise<boolean>;
  /** Schedules every reminder again, since Android's list does not prove that an alarm is armed. */
  rebuildReminders(): Promise<void>;
}

interface GardenListeners {
  /** Resolves once the screens have the new rows, so that a result is shown together with its cause. */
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
  // Every write passes through here, so only the tables that one has changed need reading again.
  let known: GardenState | null = null;
  const outdated = new Set(TABLE_NAMES);
  let latestWrite: Replaced | null = null;

  async function freshState(reader: Reader): Promise<GardenState> {
    if (known === null) known = await readCheckedState(reader);
    else if (outdated.size > 0) known = await readState(reader, [...outdated].sort(), known);
    outdated.clear();
    return known;
  }

  function noticeDamage(error: unknown): never {
    if (faultOf(error) === 'damaged') listeners.onDamage(error);
    throw error;
  }

  const read: Garden['read'] = (job) => database.read(job).catch(noticeDamage);
  const state: Garden['state'] = () => read(freshState);

  const write: Garden['write'] = async (change) => {
    const { value, writer } = await database
      .transaction(async (sql) => {
        const writer = createWriter(sql);
        const value = await change({ writer, state: await freshState(writer), moment: device.clock() });
        for (const table of writer.changedTables) outdated.add(table);
        return { value, writer };
      })
      .catch(noticeDamage);
    if (writer.changedTables.size > 0) {
      latestWrite = writer.replaced;
      // The write has succeeded, whatever becomes of the screens and the reminders.
      await listeners.onChange(writer.changedTables).catch(device.logError);
      void listeners.whenDrawn().then(() => rebuild('changes'));
    }
    return value;
  };

  const rebuild = createRebuild({
    ...device,
    state,
    onReport: listeners.onReport,
    followPermission: (granted) => write((transaction) => followPermission(transaction, granted)),
    storeIds: (ids) => database.transaction((sql) => storeNotificationIds(sql, ids)),
  });

  return {
    ...device,
    eraseTraces: storage.eraseTraces,
    readSetAside: storage.readSetAside,
    state,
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
