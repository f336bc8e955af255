const FORMAT_VERSION = 1;

function formatRecord({ triageCase, evaluation, decision }) {
  return JSON.stringify({ ...triageCase, evaluation, decision });
}

// One JSON document, written in parts so that the history is never in memory as a whole.
export const JSON_FORMAT = {
  extension: "json",
  mimeType: "application/json",
  uti: "public.json",
  formatHeader: ({ exportedAt, appVersion, notice }) => `{
  "formatVersion": ${FORMAT_VERSION},
  "exportedAt": ${JSON.stringify(exportedAt)},
  "appVersion": ${JSON.stringify(appVersion)},
  "notice": ${JSON.stringify(notice)},
  "cases": [`,
  formatPage: (records) => records.map((record) => `\n    ${formatRecord(record)}`).join(","),
  pageSeparator: ",",
  footer: "\n  ]\n}\n",
};
