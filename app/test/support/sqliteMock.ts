import initializeSqlite from 'sql.js/dist/sql-wasm-inline.js';

const databases = new Map();

/** The part of expo-sqlite that the record store uses, on SQLite compiled to WebAssembly. */
export async function openDatabaseAsync(databaseName: string) {
  const { Database } = await initializeSqlite();
  if (!databases.has(databaseName)) databases.set(databaseName, new Database());
  const database = databases.get(databaseName);
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),
    async getAllAsync(source, parameters) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(source, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
    async withTransactionAsync(operation) {
      database.exec('BEGIN');
      try {
        await operation();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
