import * as fc from "fast-check";

export const PROPERTY_OPTIONS = { seed: 20240607, numRuns: 1000 };

function createTenthsArbitrary(min, max) {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

/** Mixes blanks, the valid range and `commonValues`, so that all five levels occur. */
function createVitalArbitrary(validValues, commonValues) {
  return fc.oneof(
    { weight: 1, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: validValues },
    { weight: 6, arbitrary: commonValues },
  );
}

function createIntegerArbitrary(min, max) {
  return fc.integer({ min, max });
}

function createChoiceArbitrary(commonValue, otherValues) {
  return fc.oneof(
    { weight: 7, arbitrary: fc.constant(commonValue) },
    { weight: 1, arbitrary: fc.constantFrom(...otherValues) },
  );
}

export const caseArbitrary = fc.record({
  ageYears: createIntegerArbitrary(0, 120),
  respRate: createVitalArbitrary(createIntegerArbitrary(0, 80), createIntegerArbitrary(11, 22)),
  spo2: createVitalArbitrary(createIntegerArbitrary(50, 100), createIntegerArbitrary(93, 100)),
  systolicBp: createVitalArbitrary(
    createIntegerArbitrary(40, 300),
    createIntegerArbitrary(98, 160),
  ),
  heartRate: createVitalArbitrary(createIntegerArbitrary(20, 250), createIntegerArbitrary(48, 112)),
  tempC: createVitalArbitrary(createTenthsArbitrary(30, 45), createTenthsArbitrary(36, 39)),
  pain: createVitalArbitrary(createIntegerArbitrary(0, 10), createIntegerArbitrary(0, 6)),
  onOxygen: createChoiceArbitrary(false, [true]),
  consciousness: createChoiceArbitrary("A", ["C", "V", "P", "U"]),
  lifesaving: createChoiceArbitrary(false, [true]),
  highRisk: createChoiceArbitrary(false, [true]),
  resources: fc.constantFrom("0", "1", "2plus"),
});
