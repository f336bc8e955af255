import { countCharacters, parseTextInput } from "../../src/engine/parseTextInput";

describe("countCharacters", () => {
  it.each([
    ["  abc\n", 3],
    ["حمى", 3],
    ["🤒🤒", 2],
    ["e\u0301", 2],
  ])("counts %j as %i code points", (text, count) => {
    expect(countCharacters(text)).toBe(count);
  });
});

describe("parseTextInput", () => {
  it.each([
    ["label", 1],
    ["label", 40],
    ["complaint", 1],
    ["complaint", 120],
    ["overrideReason", 10],
    ["overrideReason", 500],
  ])("accepts and trims a %s of %i code points", (fieldName, length) => {
    const value = "🤒".repeat(length);

    expect(parseTextInput(fieldName, ` ${value} `)).toEqual({ value, error: null });
  });

  it.each([
    ["label", 0, "required", false],
    ["label", 41, "tooLong", true],
    ["complaint", 0, "required", false],
    ["complaint", 121, "tooLong", true],
    ["overrideReason", 9, "tooShort", false],
    ["overrideReason", 501, "tooLong", true],
  ])("rejects a %s of %i code points with %s", (fieldName, length, code, isImmediate) => {
    expect(parseTextInput(fieldName, ` ${"🤒".repeat(length)} `)).toEqual({
      value: null,
      error: { code, isImmediate },
    });
  });

  it("keeps special characters unchanged", () => {
    const text = `50% "_" {{name}} $t(key) حمى`;

    expect(parseTextInput("complaint", text).value).toBe(text);
  });

  it("rejects U+0000", () => {
    expect(parseTextInput("label", "a\u0000b").error.code).toBe("controlCharacter");
  });
});
