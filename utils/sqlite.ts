import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Connection } from '@/lib/db/database';
import type { DatabaseFiles } from '@/lib/db/storage';

import { isMarkedUsed, markUsed, readGeneration, startGeneration } from './database-generation';
import { makeRoomBeside } from './database-room';
import { photos } from './photos';
import { claimStorage } from './storage-lock';

function connectionTo(database: SQLiteDatabase): Connection {
  // Preparing and finalizing are a round trip each, and the app has only a few dozen statements.
  const prepared = new Map<string, SQLiteStatement>();

  async function withStatement<Value>(
    source: string,
    job: (statement: SQLiteStatement) => Promise<Value>,
  ): Promise<Value> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await job(statement);
    } catch (error) {
      prepared.delete(source);
      // Finalizing reports the same failure again, and in a browser without its cause.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
  }

  return {
    exec: (source) => database.execAsync(source),
    inTransaction: () => database.isInTransactionAsync(),
    run: (source, values = []) =>
      withStatement(source, async (statement) => void (await statement.executeAsync(values))),
    all: (source, values = []) =>
      withStatement(source, async (statement) => (await statement.executeAsync<never>(values)).getAllAsync()),
    async close() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

export const databaseFiles: DatabaseFiles = {
  readGeneration,
  startGeneration,
  markUsed,
  // Earlier releases left no mark, but their photos tell the same.
  wasUsed: async () => isMarkedUsed() || (await photos.list()).length > 0,
  async open(name) {
    await claimStorage();
    await makeRoomBeside(readGeneration());
    return connectionTo(await openDatabaseAsync(name));
  },
  async remove(name) {
    // Opening makes a file that is missing, which a phone would refuse to delete.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
