import {
  getBlankVitalNames,
  getNews2Points,
  getNews2Ranges,
  scoreNews2,
  sumNews2Parts,
} from "../../src/engine/news2";
import { createCase } from "../fakes/createCase";

const VITAL_NAMES = ["respRate", "spo2", "systolicBp", "heartRate", "tempC"];

// Each row is a field, its points, and the values at both ends of the range.
const POINT_ROWS = [
  ["respRate", 3, [0, 8]],
  ["respRate", 1, [9, 11]],
  ["respRate", 0, [12, 20]],
  ["respRate", 2, [21, 24]],
  ["respRate", 3, [25, 80]],
  ["spo2", 3, [50, 91]],
  ["spo2", 2, [92, 93]],
  ["spo2", 1, [94, 95]],
  ["spo2", 0, [96, 100]],
  ["onOxygen", 0, [false]],
  ["onOxygen", 2, [true]],
  ["systolicBp", 3, [40, 90]],
  ["systolicBp", 2, [91, 100]],
  ["systolicBp", 1, [101, 110]],
  ["systolicBp", 0, [111, 219]],
  ["systolicBp", 3, [220, 300]],
  ["heartRate", 3, [20, 40]],
  ["heartRate", 1, [41, 50]],
  ["heartRate", 0, [51, 90]],
  ["heartRate", 1, [91, 110]],
  ["heartRate", 2, [111, 130]],
  ["heartRate", 3, [131, 250]],
  ["tempC", 3, [30, 35]],
  ["tempC", 1, [35.1, 36]],
  ["tempC", 0, [36.1, 38]],
  ["tempC", 1, [38.1, 39]],
  ["tempC", 2, [39.1, 45]],
  ["consciousness", 0, ["A"]],
  ["consciousness", 3, ["C", "V", "P", "U"]],
];

describe("getNews2Points", () => {
  it.each(POINT_ROWS)("gives %s %i points at %j", (fieldName, points, values) => {
    for (const value of values) {
      expect(getNews2Points(createCase({ [fieldName]: value }), fieldName)).toBe(points);
    }
  });

  it.each(VITAL_NAMES)("returns null for a blank %s", (fieldName) => {
    expect(getNews2Points(createCase({ [fieldName]: null }), fieldName)).toBeNull();
  });

  it.each([
    [null, null],
    [15, null],
    [16, 3],
  ])("at age %s returns %s for respiratory rate 25", (ageYears, points) => {
    expect(getNews2Points(createCase({ ageYears, respRate: 25 }), "respRate")).toBe(points);
  });

  it("returns null for pain, which NEWS2 does not score", () => {
    expect(getNews2Points(createCase({ pain: 9 }), "pain")).toBeNull();
  });
});

describe("scoreNews2", () => {
  it.each([
    [0, "low", {}],
    [4, "low", { respRate: 22, heartRate: 115 }],
    [3, "lowMedium", { respRate: 25 }],
    [4, "lowMedium", { respRate: 25, heartRate: 95 }],
    [5, "medium", { respRate: 22, heartRate: 115, spo2: 95 }],
    [6, "medium", { respRate: 25, spo2: 91 }],
    [7, "high", { respRate: 22, heartRate: 115, spo2: 95, onOxygen: true }],
  ])("puts a total of %i in the %s band", (news2Total, news2Band, overrides) => {
    expect(scoreNews2(createCase(overrides))).toMatchObject({ news2Total, news2Band });
  });

  it.each(VITAL_NAMES)("has no total when %s is blank", (fieldName) => {
    expect(scoreNews2(createCase({ [fieldName]: null })).news2Total).toBeNull();
  });

  it("has a total when only pain is blank", () => {
    expect(scoreNews2(createCase({ pain: null })).news2Total).toBe(0);
  });

  it.each([
    [0, "notApplicable", {}],
    [4, "notApplicable", { respRate: 22, heartRate: 115 }],
    [3, "lowMedium", { respRate: 25 }],
    [5, "medium", { respRate: 22, heartRate: 115, spo2: 95 }],
    [7, "high", { respRate: 25, heartRate: 115, spo2: 93 }],
  ])("puts a lower bound of %i in the %s band", (lowerBound, band, overrides) => {
    const { news2Parts, news2Band } = scoreNews2(createCase({ ...overrides, tempC: null }));

    expect([sumNews2Parts(news2Parts), news2Band]).toEqual([lowerBound, band]);
  });
});

describe("getNews2Ranges", () => {
  it("returns inclusive bounds with exact decimals", () => {
    expect(getNews2Ranges("tempC")).toEqual([
      { min: -Infinity, max: 35, points: 3 },
      { min: 35.1, max: 36, points: 1 },
      { min: 36.1, max: 38, points: 0 },
      { min: 38.1, max: 39, points: 1 },
      { min: 39.1, max: Infinity, points: 2 },
    ]);
  });
});

describe("getBlankVitalNames", () => {
  it("lists blank vitals, but neither blank pain nor a value of 0", () => {
    const triageCase = createCase({ respRate: 0, spo2: null, tempC: null, pain: null });

    expect(getBlankVitalNames(triageCase)).toEqual(["spo2", "tempC"]);
  });
});
