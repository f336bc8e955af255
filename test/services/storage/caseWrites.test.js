import {
  CaseDecidedError,
  CaseNotFoundError,
  VacuumError,
} from "../../../src/services/storage/errors";
import {
  createConfirmedRecord,
  createDraftRecord,
  createOverriddenRecord,
  OVERRIDE_REASON,
} from "../../fakes/createRecord";
import {
  createTestStorage,
  dumpDatabase,
  listAllIds,
  saveRecord,
  SPECIAL_TEXTS,
} from "./storageTestUtils";

const DRAFT = createDraftRecord({ id: "a", sourcePresetId: "minor-wound" });
const CONFIRMED = createConfirmedRecord({ id: "a" });
const OVERRIDDEN = createOverriddenRecord({ id: "a" });

test.each([
  ["draft", DRAFT],
  ["confirmed", CONFIRMED],
  ["overridden", OVERRIDDEN],
  ["paediatric", createDraftRecord({ id: "a", ageYears: 0, spo2: null })],
])("a %s record is read back with exactly its fields", async (_, record) => {
  const { caseRepository } = await createTestStorage([record]);

  expect(await caseRepository.getRecord("a")).toStrictEqual(record);
});

test.each(SPECIAL_TEXTS)("the text %j is stored unchanged", async (text) => {
  const record = createOverriddenRecord(
    { id: "a", label: text, complaint: text },
    { overrideReason: text },
  );
  const { caseRepository } = await createTestStorage([record]);

  expect(await caseRepository.getRecord("a")).toEqual(record);
});

describe("saveDraft", () => {
  test("replaces the values and the evaluation of an existing draft", async () => {
    const editedRecord = createDraftRecord({ id: "a", lifesaving: true });

    const { caseRepository } = await createTestStorage([DRAFT, editedRecord]);

    expect((await caseRepository.listRecords()).items).toEqual([editedRecord]);
  });

  test("keeps the stored createdAt", async () => {
    const editedAt = "2026-04-01T00:00:00.000Z";
    const editedRecord = createDraftRecord({ id: "a", createdAt: editedAt, updatedAt: editedAt });

    const { caseRepository } = await createTestStorage([DRAFT, editedRecord]);

    expect((await caseRepository.getRecord("a")).triageCase).toMatchObject({
      createdAt: DRAFT.triageCase.createdAt,
      updatedAt: editedAt,
    });
  });

  test("stores a draft whatever state the case carries", async () => {
    const { caseRepository } = await createTestStorage([{ ...CONFIRMED, decision: null }]);

    expect((await caseRepository.getRecord("a")).triageCase.state).toBe("draft");
  });

  test.each([
    ["confirmed", CONFIRMED],
    ["overridden", OVERRIDDEN],
  ])("refuses a case that is %s", async (_, record) => {
    const { caseRepository } = await createTestStorage([record]);
    const editedRecord = createDraftRecord({ id: "a", lifesaving: true });

    await expect(saveRecord(caseRepository, editedRecord)).rejects.toThrow(CaseDecidedError);

    expect(await caseRepository.getRecord("a")).toEqual(record);
  });
});

describe("saveDecision", () => {
  test.each([
    ["a missing case", DRAFT, { caseId: "missing" }, CaseNotFoundError],
    ["a confirmed case", CONFIRMED, {}, CaseDecidedError],
    ["an overridden case", OVERRIDDEN, {}, CaseDecidedError],
    ["a confirmation of another level", DRAFT, { finalLevel: 4 }, "confirmationKeepsLevel"],
    [
      "an override to the same level",
      DRAFT,
      { overrideReason: OVERRIDE_REASON },
      "overrideChangesLevel",
    ],
  ])("refuses %s", async (_, storedRecord, decisionOverrides, expectedError) => {
    const { caseRepository } = await createTestStorage([storedRecord]);
    const decision = { ...CONFIRMED.decision, ...decisionOverrides };

    await expect(caseRepository.saveDecision(decision)).rejects.toThrow(expectedError);

    expect(await caseRepository.getRecord("a")).toEqual(storedRecord);
  });

  test("accepts a decision time before the creation time", async () => {
    const { caseRepository } = await createTestStorage([DRAFT]);
    const decision = { ...CONFIRMED.decision, decidedAt: "2020-01-01T00:00:00.000Z" };

    await caseRepository.saveDecision(decision);

    expect((await caseRepository.getRecord("a")).decision).toEqual(decision);
  });
});

describe("deleteCase", () => {
  test("removes the three rows of that case only", async () => {
    const { sqlite, caseRepository } = await createTestStorage([
      OVERRIDDEN,
      createConfirmedRecord({ id: "b" }),
    ]);

    await caseRepository.deleteCase("a");

    expect(dumpDatabase(sqlite).rowsByTable).toMatchObject({
      cases: [{ id: "b" }],
      evaluations: [{ caseId: "b" }],
      decisions: [{ caseId: "b" }],
    });
  });

  test("resolves for a missing case", async () => {
    const { caseRepository } = await createTestStorage();

    await expect(caseRepository.deleteCase("missing")).resolves.toBeUndefined();
  });
});

test("deleteAllCases empties every table except settings", async () => {
  const { sqlite, caseRepository, settingsRepository } = await createTestStorage([OVERRIDDEN]);
  await settingsRepository.updateSettings({ language: "ar" });

  await caseRepository.deleteAllCases();

  expect(dumpDatabase(sqlite).rowsByTable).toMatchObject({
    cases: [],
    evaluations: [],
    decisions: [],
    settings: [{ language: "ar" }],
  });
});

describe("overlapping calls", () => {
  test("a failing write does not affect the writes around it", async () => {
    const { caseRepository } = await createTestStorage();

    const results = await Promise.allSettled([
      saveRecord(caseRepository, createDraftRecord({ id: "a" })),
      saveRecord(caseRepository, createDraftRecord({ id: "b", label: "" })),
      saveRecord(caseRepository, createDraftRecord({ id: "c" })),
    ]);

    expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
    expect(await listAllIds(caseRepository)).toEqual(["c", "a"]);
  });

  test("the first of two decisions is stored", async () => {
    const { caseRepository } = await createTestStorage([DRAFT]);

    const [, secondResult] = await Promise.allSettled([
      caseRepository.saveDecision(OVERRIDDEN.decision),
      caseRepository.saveDecision(CONFIRMED.decision),
    ]);

    expect(secondResult.reason).toBeInstanceOf(CaseDecidedError);
    expect((await caseRepository.getRecord("a")).decision).toEqual(OVERRIDDEN.decision);
  });

  test("a read waits for the write before it", async () => {
    const { caseRepository } = await createTestStorage();

    const [, record] = await Promise.all([
      saveRecord(caseRepository, DRAFT),
      caseRepository.getRecord("a"),
    ]);

    expect(record).toEqual(DRAFT);
  });
});

describe("subscribe", () => {
  test.each([
    ["saveDraft", [DRAFT.triageCase, DRAFT.evaluation]],
    ["saveDecision", [CONFIRMED.decision]],
    ["deleteCase", ["a"]],
    ["deleteAllCases", []],
  ])("reports %s once", async (methodName, args) => {
    const { caseRepository } = await createTestStorage([DRAFT]);
    const listener = jest.fn();
    caseRepository.subscribe(listener);

    await caseRepository[methodName](...args);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("does not report a write that fails to commit", async () => {
    const { sqlite, caseRepository } = await createTestStorage();
    const listener = jest.fn();
    caseRepository.subscribe(listener);
    sqlite.failStatementsMatching(/^COMMIT/);

    await expect(saveRecord(caseRepository, DRAFT)).rejects.toThrow("injected");

    expect(listener).not.toHaveBeenCalled();
  });

  test("reports a committed deletion whose VACUUM fails", async () => {
    const { sqlite, caseRepository } = await createTestStorage([DRAFT]);
    const listener = jest.fn();
    caseRepository.subscribe(listener);
    sqlite.failStatementsMatching(/^VACUUM/);

    await expect(caseRepository.deleteCase("a")).rejects.toThrow(VacuumError);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("stops after unsubscribe", async () => {
    const { caseRepository } = await createTestStorage();
    const listener = jest.fn();
    const unsubscribe = caseRepository.subscribe(listener);

    unsubscribe();
    await saveRecord(caseRepository, DRAFT);

    expect(listener).not.toHaveBeenCalled();
  });
});
