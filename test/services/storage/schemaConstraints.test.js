import { CHOICE_FIELDS, NUMBER_FIELDS, TEXT_FIELDS } from "../../../src/engine/caseFields";
import { createDraftRecord, createOverriddenRecord } from "../../fakes/createRecord";
import { createTestStorage } from "./storageTestUtils";

// The migrations hold literal limits. These tests fail when caseFields.js disagrees with them.

async function storeField(fieldName, value) {
  const record = createOverriddenRecord({ id: "a" });
  const getOwner = ({ triageCase, decision }) => (fieldName in decision ? decision : triageCase);
  getOwner(record)[fieldName] = value;
  const { caseRepository } = await createTestStorage([record]);
  return getOwner(await caseRepository.getRecord("a"))[fieldName];
}

describe.each(Object.entries(NUMBER_FIELDS))("%s", (fieldName, { min, max, decimals }) => {
  const step = 10 ** -decimals;

  test.each([min, max])("stores %d", async (value) => {
    expect(await storeField(fieldName, value)).toBe(value);
  });

  test.each([min - step, max + step, min + step / 2])("rejects %d", async (value) => {
    await expect(storeField(fieldName, value)).rejects.toThrow(fieldName);
  });
});

describe("a blank number", () => {
  const fieldNames = Object.keys(NUMBER_FIELDS);
  const isRequired = (fieldName) => NUMBER_FIELDS[fieldName].isRequired;

  test.each(fieldNames.filter(isRequired))("is rejected for %s", async (fieldName) => {
    await expect(storeField(fieldName, null)).rejects.toThrow("NOT NULL");
  });

  test.each(fieldNames.filter((name) => !isRequired(name)))("is stored for %s", async (name) => {
    expect(await storeField(name, null)).toBeNull();
  });
});

test("every temperature with one decimal is stored exactly", async () => {
  const { min, max } = NUMBER_FIELDS.tempC;
  const values = Array.from(
    { length: (max - min) * 10 + 1 },
    (_, index) => (min * 10 + index) / 10,
  );
  const { caseRepository } = await createTestStorage(
    values.map((tempC) => createDraftRecord({ id: String(tempC), tempC })),
  );

  const { items } = await caseRepository.listRecords({ limit: values.length });

  expect(items.map(({ triageCase }) => triageCase.tempC).reverse()).toEqual(values);
});

describe.each(Object.entries(CHOICE_FIELDS))("%s", (fieldName, choices) => {
  test.each(choices)("stores %p", async (value) => {
    expect(await storeField(fieldName, value)).toBe(value);
  });

  test.each([null, "2"])("rejects %p", async (value) => {
    await expect(storeField(fieldName, value)).rejects.toThrow(fieldName);
  });
});

// The emoji is one code point, two UTF-16 code units and four UTF-8 bytes.
describe.each(Object.entries(TEXT_FIELDS))("%s", (fieldName, { minLength, maxLength }) => {
  test.each([minLength, maxLength])("stores %d code points", async (length) => {
    expect(await storeField(fieldName, "🩺".repeat(length))).toBe("🩺".repeat(length));
  });

  test.each([minLength - 1, maxLength + 1])("rejects %d code points", async (length) => {
    await expect(storeField(fieldName, "🩺".repeat(length))).rejects.toThrow(fieldName);
  });
});

test.each([0, 6])("finalLevel rejects %d", async (level) => {
  await expect(storeField("finalLevel", level)).rejects.toThrow("finalLevel");
});
