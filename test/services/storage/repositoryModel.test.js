import * as fc from "fast-check";
import { CaseDecidedError, CaseNotFoundError } from "../../../src/services/storage/errors";
import { CASE_STATES, CHOICE_FIELDS, LEVELS } from "../../../src/engine/caseFields";
import { createDraftRecord, OVERRIDE_REASON } from "../../fakes/createRecord";
import {
  createTestStorage,
  listAllIds,
  openStorage,
  saveRecord,
  SPECIAL_TEXTS,
} from "./storageTestUtils";

// The model is a Map from id to record, in insertion order. `system` holds the real storage.

// Few ids and times, so that updates, ties and a clock that moves backwards are frequent.
const TIMES = [1, 2, 3].map((day) => `2026-03-0${day}T00:00:00.000Z`);
const idArbitrary = fc.constantFrom("a", "b", "c", "d", "e");
const timeArbitrary = fc.constantFrom(...TIMES);

async function applySaveDraft(model, { caseRepository }, caseValues) {
  const storedRecord = model.get(caseValues.id);
  const result = saveRecord(caseRepository, createDraftRecord(caseValues));
  if (storedRecord?.decision) {
    return expect(result).rejects.toThrow(CaseDecidedError);
  }
  await result;
  const createdAt = storedRecord?.triageCase.createdAt ?? caseValues.createdAt;
  model.set(caseValues.id, createDraftRecord({ ...caseValues, createdAt }));
}

async function applySaveDecision(model, { caseRepository }, decision) {
  const record = model.get(decision.caseId);
  const result = caseRepository.saveDecision(decision);
  if (!record) {
    return expect(result).rejects.toThrow(CaseNotFoundError);
  }
  if (record.decision) {
    return expect(result).rejects.toThrow(CaseDecidedError);
  }
  const isConfirmation = decision.overrideReason === null;
  if (isConfirmation !== (decision.finalLevel === record.evaluation.suggestedLevel)) {
    return expect(result).rejects.toThrow("CHECK");
  }
  await result;
  const state = isConfirmation ? "confirmed" : "overridden";
  const triageCase = { ...record.triageCase, state, updatedAt: decision.decidedAt };
  model.set(decision.caseId, { ...record, triageCase, decision });
}

async function applyDeleteCase(model, { caseRepository }, caseId) {
  await caseRepository.deleteCase(caseId);
  model.delete(caseId);
}

async function applyDeleteAllCases(model, { caseRepository }) {
  await caseRepository.deleteAllCases();
  model.clear();
}

async function applyRestart(model, system) {
  Object.assign(system, await openStorage(system.sqlite));
}

function createWeightedOperation(weight, apply, argument = fc.constant(null)) {
  return { weight, arbitrary: fc.record({ apply: fc.constant(apply), argument }) };
}

const operationArbitrary = fc.oneof(
  createWeightedOperation(
    8,
    applySaveDraft,
    fc.record({
      id: idArbitrary,
      label: fc.constantFrom(...SPECIAL_TEXTS),
      spo2: fc.option(fc.integer({ min: 90, max: 100 })),
      resources: fc.constantFrom(...CHOICE_FIELDS.resources),
      createdAt: timeArbitrary,
      updatedAt: timeArbitrary,
    }),
  ),
  createWeightedOperation(
    10,
    applySaveDecision,
    fc.record({
      caseId: idArbitrary,
      finalLevel: fc.constantFrom(...LEVELS),
      overrideReason: fc.constantFrom(null, OVERRIDE_REASON),
      decidedAt: timeArbitrary,
    }),
  ),
  createWeightedOperation(2, applyDeleteCase, idArbitrary),
  createWeightedOperation(1, applyDeleteAllCases),
  createWeightedOperation(1, applyRestart),
);

async function expectRepositoryToMatchModel(caseRepository, model) {
  const records = [...model.values()]
    .sort((first, second) => first.triageCase.createdAt.localeCompare(second.triageCase.createdAt))
    .reverse();
  const cases = records.map(({ triageCase }) => triageCase);
  const countDecisions = (suggestedLevel, finalLevel) =>
    records.filter(
      ({ evaluation, decision }) =>
        evaluation.suggestedLevel === suggestedLevel && decision?.finalLevel === finalLevel,
    ).length;

  expect((await caseRepository.listRecords()).items).toEqual(records);
  expect(await caseRepository.countCasesSince(TIMES[1])).toBe(
    cases.filter(({ createdAt }) => createdAt >= TIMES[1]).length,
  );
  expect(await caseRepository.countDecisionsByLevel()).toEqual(
    LEVELS.map((suggestedLevel) => LEVELS.map((level) => countDecisions(suggestedLevel, level))),
  );
  const stateCounts = await caseRepository.countCasesByState();
  for (const state of CASE_STATES) {
    const expectedIds = cases.filter((item) => item.state === state).map(({ id }) => id);
    expect(await listAllIds(caseRepository, { filter: { state }, limit: 2 })).toEqual(expectedIds);
    expect(stateCounts[state]).toBe(expectedIds.length);
  }
}

test("the repository matches the model after each operation of a random sequence", async () => {
  const sequenceArbitrary = fc.array(operationArbitrary, {
    minLength: 1,
    maxLength: 60,
    size: "max",
  });

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (operations) => {
      const model = new Map();
      const system = await createTestStorage();
      for (const { apply, argument } of operations) {
        await apply(model, system, argument);
        await expectRepositoryToMatchModel(system.caseRepository, model);
      }
    }),
    { seed: 20260310, numRuns: 30 },
  );
});
