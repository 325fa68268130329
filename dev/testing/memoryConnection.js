import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/**
 * An in-memory SQLite database with the part of expo-sqlite's async API that the app uses.
 * `failStatement(n)` makes the nth following write throw. `fileBytes` opens a database file.
 */
export async function createMemoryConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  let writesUntilFailure = Infinity;

  return {
    failStatement(statementNumber) {
      writesUntilFailure = statementNumber;
    },

    async execAsync(sql) {
      database.exec(sql);
    },

    async runAsync(sql, parameters) {
      writesUntilFailure -= 1;
      if (writesUntilFailure === 0) throw new Error('SQLITE_FULL: injected failure');
      database.run(sql, parameters);
    },

    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },

    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },

    close: () => database.close(),
  };
}
