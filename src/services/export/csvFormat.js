import Papa from "papaparse";

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";
const LINE_BREAK = "\r\n";
// Papa Parse's default pattern does not match text that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r\n]/;

const COLUMNS = [
  "id",
  "label",
  "sourcePresetId",
  "state",
  "createdAt",
  "updatedAt",
  "ageYears",
  "complaint",
  "respRate",
  "spo2",
  "onOxygen",
  "systolicBp",
  "heartRate",
  "tempC",
  "consciousness",
  "pain",
  "lifesaving",
  "highRisk",
  "resources",
  "engineVersion",
  "news2Total",
  "news2Rr",
  "news2Spo2",
  "news2O2",
  "news2Sbp",
  "news2Hr",
  "news2Temp",
  "news2Cons",
  "news2Band",
  "suggestedLevel",
  "reasons",
  "banners",
  "evaluatedAt",
  "finalLevel",
  "overrideReason",
  "decidedAt",
];

function flattenRecord({ triageCase, evaluation, decision }) {
  const { news2Parts, reasons, banners } = evaluation;
  return {
    ...triageCase,
    ...evaluation,
    ...decision,
    news2Rr: news2Parts.rr,
    news2Spo2: news2Parts.spo2,
    news2O2: news2Parts.o2,
    news2Sbp: news2Parts.sbp,
    news2Hr: news2Parts.hr,
    news2Temp: news2Parts.temp,
    news2Cons: news2Parts.cons,
    reasons: reasons.join(" "),
    banners: banners.join(" "),
  };
}

export const CSV_FORMAT = {
  extension: "csv",
  mimeType: "text/csv",
  uti: "public.comma-separated-values-text",
  formatHeader: () => BYTE_ORDER_MARK + Papa.unparse([COLUMNS]) + LINE_BREAK,
  formatPage: (records) =>
    Papa.unparse(records.map(flattenRecord), {
      columns: COLUMNS,
      header: false,
      newline: LINE_BREAK,
      escapeFormulae: FORMULA_PREFIX,
    }),
  pageSeparator: LINE_BREAK,
  footer: LINE_BREAK,
};
