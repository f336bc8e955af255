import { createSampleRecords, insertSampleCases } from "../../../dev/sampleCases";
import { CASE_STATES, LEVELS } from "../../../src/engine/caseFields";
import { createTestStorage } from "./storageTestUtils";

const CURRENT_TIME = new Date("2026-03-10T12:00:00.000Z");

test("the repository accepts the sample records and lists them in the same order", async () => {
  const caseCount = 500;
  const { caseRepository } = await createTestStorage();

  await insertSampleCases(caseRepository, caseCount, CURRENT_TIME);

  const { items } = await caseRepository.listRecords({ limit: caseCount });
  expect(items).toEqual(createSampleRecords(caseCount, CURRENT_TIME));
});

test("ten sample records cover every state and level", () => {
  const records = createSampleRecords(10, CURRENT_TIME);

  expect(new Set(records.map(({ triageCase }) => triageCase.state))).toEqual(new Set(CASE_STATES));
  expect(new Set(records.map(({ evaluation }) => evaluation.suggestedLevel))).toEqual(
    new Set(LEVELS),
  );
});
