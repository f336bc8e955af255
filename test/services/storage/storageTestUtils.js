import { createStorage } from "../../../src/services/storage/createStorage";
import { createFakeSqlite } from "../../fakes/createFakeSqlite";

// Each is 10 to 40 code points long, so it is valid in every text field.
export const SPECIAL_TEXTS = [
  "Family 👨‍👩‍👧 🩺 case",
  "ألم SpO₂ 92% في ward 3",
  `It's "quoted"; --\\`,
  "100% of a_b",
  "Hello {{name}}",
  "See $t(key) ?1",
  "First line\nsecond, line",
];

export async function saveRecord(caseRepository, { triageCase, evaluation, decision }) {
  await caseRepository.saveDraft(triageCase, evaluation);
  if (decision) {
    await caseRepository.saveDecision(decision);
  }
}

/** Opens a new storage on the existing file of `sqlite`, as an app start does. */
export async function openStorage(sqlite) {
  const storage = createStorage(sqlite);
  await storage.database.open();
  return storage;
}

/** Returns an open storage that holds `records`, saved in array order, and its fake `sqlite`. */
export async function createTestStorage(records = []) {
  const sqlite = await createFakeSqlite();
  const storage = await openStorage(sqlite);
  for (const record of records) {
    await saveRecord(storage.caseRepository, record);
  }
  return { sqlite, ...storage };
}

/** Returns the schema version and the rows of every table, for before-and-after comparisons. */
export function dumpDatabase(sqlite) {
  const schema = sqlite.selectRows("SELECT type, name FROM sqlite_schema ORDER BY name");
  return {
    version: sqlite.selectRows("PRAGMA user_version")[0].user_version,
    schema,
    rowsByTable: Object.fromEntries(
      schema
        .filter(({ type }) => type === "table")
        .map(({ name }) => [name, sqlite.selectRows(`SELECT * FROM ${name}`)]),
    ),
  };
}

/** Follows nextCursor to the last page and returns the ids in list order. */
export async function listAllIds(caseRepository, { filter, limit, cursor = null } = {}) {
  const { items, nextCursor } = await caseRepository.listCases({ filter, cursor, limit });
  const laterIds = nextCursor
    ? await listAllIds(caseRepository, { filter, limit, cursor: nextCursor })
    : [];
  return [...items.map(({ id }) => id), ...laterIds];
}
