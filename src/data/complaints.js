// A listed complaint is stored as its code and displayed through `complaint.<code>`.
export const COMPLAINT_CODES = [
  "chestPain",
  "shortnessOfBreath",
  "fever",
  "abdominalPain",
  "wound",
  "confusion",
  "headache",
  "limbInjury",
  "fall",
  "vomiting",
  "dizziness",
  "backPain",
  "soreThroat",
  "rash",
  "urinarySymptoms",
  "seizure",
];
