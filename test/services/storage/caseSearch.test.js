import { createConfirmedRecord, createDraftRecord } from "../../fakes/createRecord";
import { createTestStorage, listAllIds, SPECIAL_TEXTS } from "./storageTestUtils";

function searchIds(caseRepository, text, complaintCodes = []) {
  return listAllIds(caseRepository, { filter: { search: { text, complaintCodes } } });
}

describe.each(["label", "complaint"])("search in the %s", (fieldName) => {
  test.each([
    ["letter case", "Chest PAIN", "cHEST pain"],
    ["Latin accents", "Ménière", "meniere"],
    ["hamza above", "ألم", "الم"],
    ["hamza below", "اصابة", "إصابة"],
    ["madda", "آلام", "الام"],
    ["alef wasla", "ٱلصدر", "الصدر"],
    ["alef maqsura", "حمى", "حمي"],
    ["diacritics", "سُعَالٌ جافّ", "سعال جاف"],
    ["tatweel", "صـــداع", "صداع"],
    ["Arabic-Indic digits", "سرير ١٩", "سرير 19"],
    ["Persian digits", "Bed 40", "bed ۴۰"],
    ["subscript digits", "Low SpO₂", "spo2"],
    ["repeated spaces", "Bed   four", " bed  four "],
    ["bidirectional controls", "Bed\u200f four", "bed four"],
  ])("ignores %s", async (_, storedText, query) => {
    const { caseRepository } = await createTestStorage([
      createDraftRecord({ id: "match", [fieldName]: storedText }),
      createDraftRecord({ id: "other" }),
    ]);

    expect(await searchIds(caseRepository, query)).toEqual(["match"]);
  });

  test.each([...SPECIAL_TEXTS, "%", "_"])("matches %j literally", async (text) => {
    const { caseRepository } = await createTestStorage([
      createDraftRecord({ id: "match", [fieldName]: `(${text})` }),
      createDraftRecord({ id: "other" }),
    ]);

    expect(await searchIds(caseRepository, text)).toEqual(["match"]);
  });
});

test("a listed complaint matches through complaintCodes", async () => {
  const { caseRepository } = await createTestStorage([
    createDraftRecord({ id: "match", complaint: "chestPain" }),
    createDraftRecord({ id: "other", complaint: "rash" }),
  ]);

  expect(await searchIds(caseRepository, "ألم", ["backPain", "chestPain"])).toEqual(["match"]);
});

test("the code of a listed complaint does not match as text", async () => {
  const { caseRepository } = await createTestStorage([createDraftRecord({ complaint: "fever" })]);

  expect(await searchIds(caseRepository, "fever")).toEqual([]);
});

test("a query does not match across the label and the complaint", async () => {
  const { caseRepository } = await createTestStorage([
    createDraftRecord({ label: "Left", complaint: "Knee" }),
  ]);

  expect(await searchIds(caseRepository, "left\nknee")).toEqual([]);
});

test("an edited draft matches its new label only", async () => {
  const { caseRepository } = await createTestStorage([
    createDraftRecord({ id: "a", label: "Before" }),
    createDraftRecord({ id: "a", label: "After" }),
  ]);

  expect(await searchIds(caseRepository, "before")).toEqual([]);
  expect(await searchIds(caseRepository, "after")).toEqual(["a"]);
});

describe("search with states", () => {
  const search = { text: "rash", complaintCodes: ["rash"] };
  const records = [
    createDraftRecord({ id: "draft", label: "Rash" }),
    createConfirmedRecord({ id: "confirmed", complaint: "rash" }),
    createDraftRecord({ id: "other" }),
  ];

  test("listCases requires both the search and the state to match", async () => {
    const { caseRepository } = await createTestStorage(records);

    expect(await listAllIds(caseRepository, { filter: { search, state: "draft" } })).toEqual([
      "draft",
    ]);
  });

  test("countCasesByState counts the matches in every state", async () => {
    const { caseRepository } = await createTestStorage(records);

    expect(await caseRepository.countCasesByState({ search, state: "draft" })).toEqual({
      draft: 1,
      confirmed: 1,
      overridden: 0,
    });
  });
});
