import { Buffer } from "node:buffer";
import { readFileSync } from "node:fs";
import initSqlJs from "sql.js/dist/sql-wasm.js";

const MAX_PAGE_COUNT = 2 ** 30;

// The binary is passed in, so that loading uses neither fetch nor a timer.
const wasmBinary = readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm"));

function readRows(statement) {
  const rows = [];
  try {
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Implements the methods of expo-sqlite's SQLiteDatabase that the app calls. */
function createConnection({ getDatabase, beforeStatement, onClose }) {
  let isClosed = false;

  function getOpenDatabase() {
    if (isClosed) {
      throw new Error("Access to closed resource");
    }
    return getDatabase();
  }

  async function execAsync(sql) {
    for (const statement of getOpenDatabase().iterateStatements(sql)) {
      beforeStatement(statement.getSQL().trim(), []);
      readRows(statement);
    }
  }

  async function getAllAsync(sql, params = []) {
    beforeStatement(sql, params);
    // expo-sqlite binds undefined as NULL.
    const boundParams = params.map((value) => value ?? null);
    return readRows(getOpenDatabase().prepare(sql, boundParams));
  }

  return {
    execAsync,
    getAllAsync,
    async getFirstAsync(sql, params) {
      const [firstRow = null] = await getAllAsync(sql, params);
      return firstRow;
    },
    async runAsync(sql, params) {
      await getAllAsync(sql, params);
      return { changes: getOpenDatabase().getRowsModified() };
    },
    // As in expo-sqlite, ROLLBACK also runs when no transaction is active, and then rejects.
    async withTransactionAsync(task) {
      try {
        await execAsync("BEGIN");
        await task();
        await execAsync("COMMIT");
      } catch (error) {
        await execAsync("ROLLBACK");
        throw error;
      }
    },
    async closeAsync() {
      isClosed = true;
      onClose();
    },
  };
}

/**
 * Returns the expo-sqlite module on sql.js, plus fault controls. It holds one database file,
 * which persists across connections: pass it to a second createStorage to simulate a restart.
 */
export async function createFakeSqlite() {
  const { Database } = await initSqlJs({ wasmBinary });
  const executedStatements = [];
  let database = new Database();
  let corruptBytes = null;
  let isOpen = false;
  let isDiskFull = false;
  let shouldFail = () => false;

  // SQLite raises a max_page_count below the file's size to that size.
  function applyDiskLimit() {
    database.exec(`PRAGMA max_page_count = ${isDiskFull ? 1 : MAX_PAGE_COUNT}`);
  }

  function beforeStatement(sql, params) {
    executedStatements.push({ sql, params });
    if (shouldFail(sql)) {
      throw new Error(`disk I/O error (injected): ${sql}`);
    }
  }

  // export() copies the pages unchanged, but rejects a file that is not a database.
  function readFileBytes() {
    return Buffer.from(corruptBytes ?? database.export());
  }

  function loadFile(bytes) {
    database.close();
    database = new Database(bytes);
  }

  return {
    async openDatabaseAsync() {
      // Reloading resets the PRAGMAs, as a new connection does.
      loadFile(readFileBytes());
      isOpen = true;
      if (isDiskFull) {
        applyDiskLimit();
      }
      return createConnection({
        getDatabase: () => database,
        beforeStatement,
        onClose: () => {
          isOpen = false;
        },
      });
    },

    async deleteDatabaseAsync(databaseName) {
      if (isOpen) {
        throw new Error(`Unable to delete the database ${databaseName} that is currently open.`);
      }
      corruptBytes = null;
      loadFile();
    },

    /** Every { sql, params } received so far, including BEGIN, COMMIT and failed statements. */
    executedStatements,

    /** Fails every statement that matches the regular expression, until clearFailures(). */
    failStatementsMatching(pattern) {
      shouldFail = (sql) => pattern.test(sql);
    },

    /** Fails one statement; a `statementNumber` of 1 is the next one. */
    failNthStatement(statementNumber) {
      const failingCount = executedStatements.length + statementNumber;
      shouldFail = () => executedStatements.length === failingCount;
    },

    /** Stops the file from growing. A write that fits in the existing pages still succeeds. */
    simulateFullDisk() {
      isDiskFull = true;
      applyDiskLimit();
    },

    /** Ends injected failures and a full disk. */
    clearFailures() {
      shouldFail = () => false;
      if (isDiskFull) {
        isDiskFull = false;
        applyDiskLimit();
      }
    },

    corruptFile() {
      corruptBytes = Buffer.alloc(4096, "x");
      loadFile(readFileBytes());
    },

    setUserVersion(version) {
      database.exec(`PRAGMA user_version = ${version}`);
    },

    /** Returns the file as a Buffer. */
    readFileBytes,

    /** Runs `sql` without fault injection and returns its rows. */
    selectRows(sql, params = []) {
      return readRows(database.prepare(sql, params));
    },
  };
}
