import type { Moment } from './clock';
import type { Database, Sql } from './db/database';
import { createRebuild, type RebuildListeners } from './reminders/rebuild';
import type { Services } from './services';

/** The grower's data and the device around it. It offers no way to write that skips the reminders. */
export interface Garden extends Omit<Services, 'database'> {
  read: Database['read'];
  /** The one write path: a transaction, then fresh screens, then fresh reminders. */
  write<Value>(change: (sql: Sql, moment: Moment) => Promise<Value>): Promise<Value>;
  rebuildReminders(): Promise<void>;
}

export function createGarden(services: Services, listeners: RebuildListeners): Garden {
  const { database, ...device } = services;
  const rebuildReminders = createRebuild(services, listeners);

  return {
    ...device,
    read: database.read,
    rebuildReminders,
    async write(change) {
      const value = await database.transaction((sql) => change(sql, device.clock()));
      listeners.onChange();
      // Not awaited: the write has succeeded whatever becomes of the reminders.
      void rebuildReminders();
      return value;
    },
  };
}
