import path from 'node:path';

/** Stands in for expo-sqlite's native module, on real SQLite. The library's JavaScript runs on top. */
export function createSqliteModule(databases) {
  class NativeDatabase {
    constructor(file) {
      this.name = path.basename(file);
    }
    async initAsync() {
      this.connection = await databases.open(this.name);
    }
    async prepareAsync(statement, source) {
      statement.prepared = this.connection.sqlite.prepare(source);
    }
    execAsync = (source) => this.connection.exec(source);
    isInTransactionAsync = () => this.connection.inTransaction();
    closeAsync = () => this.connection.close();
  }

  class NativeStatement {
    /** Gives the first row, and leaves the others for `getAllAsync`. */
    async runAsync(_database, valuesByIndex) {
      const values = Object.values(valuesByIndex);
      if (!this.prepared.reader) {
        const { changes, lastInsertRowid } = this.prepared.run(values);
        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
      }
      this.rows = this.prepared.raw().all(values);
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    getAllAsync = async () => this.rows.splice(0);
    getColumnNamesAsync = async () => this.prepared.columns().map(({ name }) => name);
    async finalizeAsync() {}
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/databases',
    async ensureDatabasePathExistsAsync() {},
  };
}
