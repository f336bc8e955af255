import {
  createConfirmedRecord,
  createDraftRecord,
  createOverriddenRecord,
  OVERRIDE_REASON,
} from "../../fakes/createRecord";
import { createTestStorage, listAllIds, saveRecord } from "./storageTestUtils";

// Each id gives the suggested and the final level. All have the same createdAt.
const RECORDS = [
  createDraftRecord({ id: "5-draft" }),
  createConfirmedRecord({ id: "5-5" }),
  createOverriddenRecord({ id: "5-3" }, { finalLevel: 3 }),
  createOverriddenRecord({ id: "2-3", highRisk: true }, { finalLevel: 3 }),
  createOverriddenRecord({ id: "2-3-again", highRisk: true }, { finalLevel: 3 }),
  createConfirmedRecord({ id: "2-2", highRisk: true }),
];

function createRecordOnDay(day) {
  return createDraftRecord({ id: `day-${day}`, createdAt: `2026-03-0${day}T00:00:00.000Z` });
}

test("getRecord returns null for a missing case", async () => {
  const { caseRepository } = await createTestStorage(RECORDS);

  expect(await caseRepository.getRecord("missing")).toBeNull();
});

describe("listCases", () => {
  test("returns an empty last page for an empty database", async () => {
    const { caseRepository } = await createTestStorage();

    expect(await caseRepository.listCases()).toEqual({ items: [], nextCursor: null });
  });

  test("returns the list fields of a decided case and a draft", async () => {
    const { caseRepository } = await createTestStorage([RECORDS[0], RECORDS[2]]);
    const { label, complaint, createdAt } = RECORDS[0].triageCase;
    const sharedFields = { label, complaint, createdAt, suggestedLevel: 5 };

    expect((await caseRepository.listCases()).items).toEqual([
      {
        ...sharedFields,
        id: "5-3",
        state: "overridden",
        finalLevel: 3,
        overrideReason: OVERRIDE_REASON,
      },
      { ...sharedFields, id: "5-draft", state: "draft", finalLevel: null, overrideReason: null },
    ]);
  });

  test.each([
    [{ state: "draft" }, ["5-draft"]],
    [{ state: "confirmed" }, ["2-2", "5-5"]],
    [{ suggestedLevel: 5 }, ["5-3", "5-5", "5-draft"]],
    [{ suggestedLevel: 5, isDecided: true }, ["5-3", "5-5"]],
    [{ finalLevel: 3 }, ["2-3-again", "2-3", "5-3"]],
    [{ suggestedLevel: 2, finalLevel: 3 }, ["2-3-again", "2-3"]],
    [{ acuityChange: "same" }, ["2-2", "5-5"]],
    [{ acuityChange: "higher" }, ["5-3"]],
    [{ acuityChange: "lower" }, ["2-3-again", "2-3"]],
  ])("applies the filter %j on every page", async (filter, expectedIds) => {
    const { caseRepository } = await createTestStorage(RECORDS);

    expect(await listAllIds(caseRepository, { filter, limit: 1 })).toEqual(expectedIds);
  });

  test("orders by createdAt when the clock has moved backwards", async () => {
    const { caseRepository } = await createTestStorage([3, 5, 1, 4, 2].map(createRecordOnDay));

    expect(await listAllIds(caseRepository, { limit: 2 })).toEqual([
      "day-5",
      "day-4",
      "day-3",
      "day-2",
      "day-1",
    ]);
  });

  test("pages cases of equal createdAt from the last inserted", async () => {
    const { caseRepository } = await createTestStorage(RECORDS);
    const insertedIds = RECORDS.map(({ triageCase }) => triageCase.id);

    expect(await listAllIds(caseRepository, { limit: 4 })).toEqual(insertedIds.reverse());
  });

  test("returns no cursor when the last page is exactly full", async () => {
    const { caseRepository } = await createTestStorage(RECORDS);

    expect((await caseRepository.listCases({ limit: RECORDS.length })).nextCursor).toBeNull();
  });

  test("continues without a gap or repeat after writes between pages", async () => {
    const { caseRepository } = await createTestStorage([2, 3, 4].map(createRecordOnDay));
    const { nextCursor } = await caseRepository.listCases({ limit: 1 });

    await caseRepository.deleteCase("day-4");
    await saveRecord(caseRepository, createRecordOnDay(5));
    await saveRecord(caseRepository, createRecordOnDay(1));

    expect(await listAllIds(caseRepository, { cursor: nextCursor })).toEqual([
      "day-3",
      "day-2",
      "day-1",
    ]);
  });
});

test("listRecords pages whole records, newest first", async () => {
  const { caseRepository } = await createTestStorage(RECORDS);

  const firstPage = await caseRepository.listRecords({ limit: 4 });
  const lastPage = await caseRepository.listRecords({ cursor: firstPage.nextCursor, limit: 4 });

  expect([...firstPage.items, ...lastPage.items]).toEqual([...RECORDS].reverse());
});

test.each([
  [{ draft: 0, confirmed: 0, overridden: 0 }, []],
  [{ draft: 1, confirmed: 2, overridden: 3 }, RECORDS],
])("countCasesByState returns %j", async (expectedCounts, records) => {
  const { caseRepository } = await createTestStorage(records);

  expect(await caseRepository.countCasesByState()).toEqual(expectedCounts);
});

test("countCasesSince includes a case created at that time", async () => {
  const { caseRepository } = await createTestStorage([1, 2, 3].map(createRecordOnDay));

  expect(await caseRepository.countCasesSince("2026-03-02T00:00:00.000Z")).toBe(2);
});

test("countDecisionsByLevel has a row per suggested level and omits drafts", async () => {
  const { caseRepository } = await createTestStorage(RECORDS);

  expect(await caseRepository.countDecisionsByLevel()).toEqual([
    [0, 0, 0, 0, 0],
    [0, 1, 2, 0, 0],
    [0, 0, 0, 0, 0],
    [0, 0, 0, 0, 0],
    [0, 0, 1, 0, 1],
  ]);
});

describe("query plans", () => {
  const search = { text: "fever", complaintCodes: ["fever"] };
  const cursor = { createdAt: "2026-03-10T09:00:00.000Z", sequence: 1 };

  test.each([
    ["listCases", {}, "SCAN cases USING INDEX casesByTime"],
    ["listCases", { cursor }, "casesByTime (createdAt<?)"],
    ["listCases", { filter: { state: "draft" }, cursor }, "casesByState (state=? AND createdAt<?)"],
    ["listCases", { filter: { search } }, "SCAN cases USING INDEX casesByTime"],
    ["listRecords", { cursor }, "casesByTime (createdAt<?)"],
    ["countCasesByState", {}, "COVERING INDEX casesByState"],
    ["countCasesByState", { search }, "COVERING INDEX casesByTime"],
    ["countCasesSince", cursor.createdAt, "COVERING INDEX casesByTime (createdAt>?)"],
    ["countDecisionsByLevel", undefined, "COVERING INDEX decisionsByLevel"],
  ])("%s(%j) uses %s without a sort", async (methodName, argument, expectedStep) => {
    const { sqlite, caseRepository } = await createTestStorage();

    await caseRepository[methodName](argument);

    const { sql, params } = sqlite.executedStatements.at(-1);
    const plan = JSON.stringify(sqlite.selectRows(`EXPLAIN QUERY PLAN ${sql}`, params));
    expect(plan).toContain(expectedStep);
    expect(plan).not.toContain("TEMP B-TREE");
  });
});
