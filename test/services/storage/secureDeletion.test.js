import { createSampleRecords } from "../../../dev/sampleCases";
import { createOverriddenRecord } from "../../fakes/createRecord";
import { createTestStorage } from "./storageTestUtils";

const LABEL = "Secret label";
const COMPLAINT = "شكوى سرية";
const REASON = "Secret override reason";
// Search text is stored in lower case.
const STORED_TEXTS = [LABEL, LABEL.toLowerCase(), COMPLAINT, REASON];

function findTextsInFile(sqlite, texts) {
  const bytes = sqlite.readFileBytes();
  return texts.filter((text) => bytes.includes(text));
}

test.each([
  ["deleteCase", ["a"]],
  ["deleteAllCases", []],
])("%s removes the text of a case from the file", async (methodName, args) => {
  const { sqlite, caseRepository } = await createTestStorage([
    createOverriddenRecord(
      { id: "a", label: LABEL, complaint: COMPLAINT },
      { overrideReason: REASON },
    ),
  ]);
  expect(findTextsInFile(sqlite, STORED_TEXTS)).toEqual(STORED_TEXTS);

  await caseRepository[methodName](...args);

  expect(findTextsInFile(sqlite, STORED_TEXTS)).toEqual([]);
});

// Scattered deletions rebalance pages. With secure_delete alone, this sequence leaves text behind.
test("deleteCase leaves no stale copy of a row that has moved between pages", async () => {
  const caseCount = 300;
  const deletionStride = 101;
  const records = createSampleRecords(caseCount, new Date("2026-03-10T12:00:00Z")).reverse();
  const markers = records.map((_, index) => `mark${index}x`);
  records.forEach(({ triageCase, decision }, index) => {
    triageCase.label = markers[index] + "y".repeat(index % 23);
    if (decision?.overrideReason) {
      decision.overrideReason += markers[index];
    }
  });
  const { sqlite, caseRepository } = await createTestStorage(records);

  const remainingMarkers = [];
  for (let deletedCount = 0; deletedCount < caseCount; deletedCount += 1) {
    const index = (deletedCount * deletionStride) % caseCount;
    await caseRepository.deleteCase(records[index].triageCase.id);
    remainingMarkers.push(...findTextsInFile(sqlite, [markers[index]]));
  }

  expect(remainingMarkers).toEqual([]);
});
