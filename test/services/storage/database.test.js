import { createStorage } from "../../../src/services/storage/createStorage";
import { NewerDatabaseError } from "../../../src/services/storage/errors";
import { migrateDatabase } from "../../../src/services/storage/migrateDatabase";
import { MIGRATIONS } from "../../../src/services/storage/migrations";
import { createFakeSqlite } from "../../fakes/createFakeSqlite";
import { createConfirmedRecord, createDraftRecord } from "../../fakes/createRecord";
import { createTestStorage, dumpDatabase, listAllIds, openStorage } from "./storageTestUtils";

describe("open", () => {
  test("creates the four tables on the first run", async () => {
    const { sqlite } = await createTestStorage();

    const tableNames = Object.keys(dumpDatabase(sqlite).rowsByTable);
    expect(tableNames).toEqual(["cases", "decisions", "evaluations", "settings"]);
  });

  test("keeps records across a restart", async () => {
    const record = createConfirmedRecord({ id: "a" });
    const { sqlite } = await createTestStorage([record]);

    const { caseRepository } = await openStorage(sqlite);

    expect(await caseRepository.getRecord("a")).toEqual(record);
  });

  test.each([
    ["foreign_keys", 1],
    ["secure_delete", 1],
    ["journal_mode", "delete"],
  ])("leaves PRAGMA %s at %s after a restart", async (name, expectedValue) => {
    const { sqlite } = await createTestStorage();

    await openStorage(sqlite);

    expect(sqlite.selectRows(`PRAGMA ${name}`)).toEqual([{ [name]: expectedValue }]);
  });

  test("opens one connection for overlapping calls", async () => {
    const sqlite = await createFakeSqlite();
    const openSpy = jest.spyOn(sqlite, "openDatabaseAsync");
    const { database } = createStorage(sqlite);

    await Promise.all([database.open(), database.open()]);

    expect(openSpy).toHaveBeenCalledTimes(1);
  });

  test("is required before a repository call", async () => {
    const { caseRepository } = createStorage(await createFakeSqlite());

    await expect(caseRepository.getRecord("a")).rejects.toThrow("not open");
  });

  test("rejects a database from a newer version and leaves it unchanged", async () => {
    const { sqlite } = await createTestStorage([createDraftRecord()]);
    sqlite.setUserVersion(MIGRATIONS.length + 1);
    const originalBytes = sqlite.readFileBytes();

    await expect(openStorage(sqlite)).rejects.toThrow(NewerDatabaseError);

    expect(sqlite.readFileBytes().equals(originalBytes)).toBe(true);
  });

  test("rejects an unreadable file and does not delete it", async () => {
    const sqlite = await createFakeSqlite();
    sqlite.corruptFile();
    const originalBytes = sqlite.readFileBytes();

    await expect(openStorage(sqlite)).rejects.toThrow("not a database");

    expect(sqlite.readFileBytes().equals(originalBytes)).toBe(true);
  });
});

describe("reset", () => {
  test("deletes the cases and settings of an open database", async () => {
    const storage = await createTestStorage([createDraftRecord()]);
    await storage.settingsRepository.updateSettings({ language: "ar" });

    await storage.database.reset();
    await storage.database.open();

    expect(dumpDatabase(storage.sqlite)).toEqual(dumpDatabase((await createTestStorage()).sqlite));
  });

  test.each([
    ["an unreadable file", (sqlite) => sqlite.corruptFile()],
    ["a newer version", (sqlite) => sqlite.setUserVersion(MIGRATIONS.length + 1)],
  ])("recovers from %s", async (_, damageDatabase) => {
    const { sqlite } = await createTestStorage([createDraftRecord()]);
    damageDatabase(sqlite);
    const { database, caseRepository } = createStorage(sqlite);
    await expect(database.open()).rejects.toThrow();

    await database.reset();
    await database.open();

    expect(await listAllIds(caseRepository)).toEqual([]);
  });
});

describe("migrateDatabase", () => {
  const ADD_COLUMN = "ALTER TABLE cases ADD COLUMN note TEXT DEFAULT 'none'";

  test("applies only the pending migrations and keeps the rows", async () => {
    const { sqlite } = await createTestStorage([createDraftRecord({ id: "a" })]);

    await migrateDatabase(await sqlite.openDatabaseAsync(), [...MIGRATIONS, ADD_COLUMN]);

    expect(dumpDatabase(sqlite)).toMatchObject({
      version: MIGRATIONS.length + 1,
      rowsByTable: { cases: [{ id: "a", note: "none" }] },
    });
  });

  test("rolls back every pending migration when the last one fails", async () => {
    const { sqlite } = await createTestStorage([createDraftRecord()]);
    const originalDump = dumpDatabase(sqlite);
    const migrations = [...MIGRATIONS, ADD_COLUMN, "DROP TABLE missing"];

    await expect(migrateDatabase(await sqlite.openDatabaseAsync(), migrations)).rejects.toThrow();

    expect(dumpDatabase(sqlite)).toEqual(originalDump);
  });
});
