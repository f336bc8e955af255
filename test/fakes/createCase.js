/** Returns a valid adult draft Case with normal vitals and no resources: level 5. */
export function createCase(overrides = {}) {
  return {
    id: "00000000-0000-4000-8000-000000000001",
    label: "Test case",
    sourcePresetId: null,
    ageYears: 45,
    complaint: "soreThroat",
    respRate: 16,
    spo2: 98,
    onOxygen: false,
    systolicBp: 120,
    heartRate: 72,
    tempC: 36.8,
    consciousness: "A",
    pain: 0,
    lifesaving: false,
    highRisk: false,
    resources: "0",
    state: "draft",
    createdAt: "2026-03-10T09:00:00.000Z",
    updatedAt: "2026-03-10T09:00:00.000Z",
    ...overrides,
  };
}
