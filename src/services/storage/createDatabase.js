import { createTaskQueue } from "./createTaskQueue";
import { migrateDatabase } from "./migrateDatabase";
import { MIGRATIONS } from "./migrations";

const DATABASE_NAME = "farz.db";

// The journal mode stays at its default: a write-ahead log would retain deleted text.
const CONNECTION_PRAGMAS = "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;";

async function openConnection(sqlite) {
  const connection = await sqlite.openDatabaseAsync(DATABASE_NAME);
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(connection, MIGRATIONS);
    return connection;
  } catch (error) {
    // expo-sqlite refuses to delete a database that has an open connection.
    await connection.closeAsync();
    throw error;
  }
}

/** Owns the only connection. Calls are queued, because overlapping ones share a transaction. */
export function createDatabase(sqlite) {
  const enqueue = createTaskQueue();
  let connection = null;

  function open() {
    return enqueue(async () => {
      connection ??= await openConnection(sqlite);
    });
  }

  function reset() {
    return enqueue(async () => {
      const closingConnection = connection;
      connection = null;
      await closingConnection?.closeAsync();
      await sqlite.deleteDatabaseAsync(DATABASE_NAME);
    });
  }

  function withConnection(task) {
    return enqueue(() => {
      if (!connection) {
        throw new Error("The database is not open. Call database.open() first.");
      }
      return task(connection);
    });
  }

  function withTransaction(task) {
    return withConnection(() => connection.withTransactionAsync(() => task(connection)));
  }

  return { open, reset, withConnection, withTransaction };
}
