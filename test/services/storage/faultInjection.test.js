import { createStorage } from "../../../src/services/storage/createStorage";
import { createFakeSqlite } from "../../fakes/createFakeSqlite";
import {
  createConfirmedRecord,
  createDraftRecord,
  createOverriddenRecord,
} from "../../fakes/createRecord";
import { createTestStorage, dumpDatabase, listAllIds, saveRecord } from "./storageTestUtils";

function createPopulatedStorage() {
  return createTestStorage([createDraftRecord({ id: "a" }), createOverriddenRecord({ id: "b" })]);
}

async function createUnopenedStorage() {
  const sqlite = await createFakeSqlite();
  return { sqlite, ...createStorage(sqlite) };
}

const WRITES = [
  {
    name: "the first open",
    setUp: createUnopenedStorage,
    write: ({ database }) => database.open(),
  },
  {
    name: "inserting a draft",
    write: ({ caseRepository }) => saveRecord(caseRepository, createDraftRecord({ id: "new" })),
  },
  {
    name: "updating a draft",
    write: ({ caseRepository }) =>
      saveRecord(caseRepository, createDraftRecord({ id: "a", highRisk: true })),
  },
  {
    name: "a confirmation",
    write: ({ caseRepository }) =>
      caseRepository.saveDecision(createConfirmedRecord({ id: "a" }).decision),
  },
  {
    name: "an override",
    write: ({ caseRepository }) =>
      caseRepository.saveDecision(createOverriddenRecord({ id: "a" }).decision),
  },
  { name: "deleteCase", write: ({ caseRepository }) => caseRepository.deleteCase("b") },
  { name: "deleteAllCases", write: ({ caseRepository }) => caseRepository.deleteAllCases() },
  {
    name: "updateSettings",
    write: ({ settingsRepository }) =>
      settingsRepository.updateSettings({ language: "ar", pendingRestartRoute: "Settings" }),
  },
];

async function traceWrite(storage, write) {
  const { sqlite } = storage;
  const dumpBefore = dumpDatabase(sqlite);
  const startIndex = sqlite.executedStatements.length;
  await write(storage);
  const statements = sqlite.executedStatements.slice(startIndex).map(({ sql }) => sql);
  return { statements, dumpBefore, dumpAfter: dumpDatabase(sqlite) };
}

describe.each(WRITES)("$name", ({ setUp = createPopulatedStorage, write }) => {
  test("is atomic and can be retried, whichever statement fails", async () => {
    const { statements, dumpBefore, dumpAfter } = await traceWrite(await setUp(), write);
    expect(dumpAfter).not.toEqual(dumpBefore);

    for (const [index, sql] of statements.entries()) {
      const storage = await setUp();
      const isCommitted = statements.slice(0, index).includes("COMMIT");
      storage.sqlite.failNthStatement(index + 1);

      await expect(write(storage)).rejects.toThrow();
      // `sql` is included so that a failure names the statement.
      expect([sql, dumpDatabase(storage.sqlite)]).toEqual([
        sql,
        isCommitted ? dumpAfter : dumpBefore,
      ]);

      await write(storage);
      expect([sql, dumpDatabase(storage.sqlite)]).toEqual([sql, dumpAfter]);
    }
  });
});

describe("on a full disk", () => {
  const MAX_ATTEMPT_COUNT = 100;

  // Writes succeed until the pages that the file already has are full.
  async function fillDisk({ sqlite, caseRepository }) {
    sqlite.simulateFullDisk();
    for (let index = 0; index < MAX_ATTEMPT_COUNT; index += 1) {
      const dumpBefore = dumpDatabase(sqlite);
      const record = createDraftRecord({ id: `filler-${index}` });
      try {
        await saveRecord(caseRepository, record);
      } catch {
        return { rejectedRecord: record, dumpBefore };
      }
    }
    throw new Error(`No write failed in ${MAX_ATTEMPT_COUNT} attempts.`);
  }

  test("a rejected save changes nothing", async () => {
    const storage = await createPopulatedStorage();

    const { dumpBefore } = await fillDisk(storage);

    expect(dumpDatabase(storage.sqlite)).toEqual(dumpBefore);
  });

  test("a rejected save succeeds once space is free", async () => {
    const storage = await createPopulatedStorage();
    const { rejectedRecord } = await fillDisk(storage);

    storage.sqlite.clearFailures();
    await saveRecord(storage.caseRepository, rejectedRecord);

    expect(await storage.caseRepository.getRecord(rejectedRecord.triageCase.id)).toEqual(
      rejectedRecord,
    );
  });

  test("the first open rejects, and succeeds once space is free", async () => {
    const { sqlite, database, caseRepository } = await createUnopenedStorage();
    sqlite.simulateFullDisk();
    await expect(database.open()).rejects.toThrow();

    sqlite.clearFailures();
    await database.open();

    expect(await listAllIds(caseRepository)).toEqual([]);
  });
});
