import { compareAcuity } from "../../src/engine/compareAcuity";

describe("compareAcuity", () => {
  it.each([
    [2, "higher"],
    [3, "same"],
    [4, "lower"],
  ])("rates level %i as %s relative to level 3", (level, acuity) => {
    expect(compareAcuity(level, 3)).toBe(acuity);
  });
});
