import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Connection } from '@/lib/db/database';

import { claimStorage } from './storage-lock';

const DATABASE_NAME = 'garden.db';

// Kept across retries, so that the app never holds two connections.
let opened: SQLiteDatabase | undefined;

export async function connect(): Promise<Connection> {
  await claimStorage();
  const database = (opened ??= await openDatabaseAsync(DATABASE_NAME));
  return {
    exec: (source) => database.execAsync(source),
    all: (source, values = []) => database.getAllAsync(source, values),
    inTransaction: () => database.isInTransactionAsync(),
    async run(source, values = []) {
      await database.runAsync(source, values);
    },
  };
}
