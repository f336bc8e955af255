import Papa from "papaparse";
import { createSampleRecords } from "../../../dev/sampleCases";
import { EXPORT_PAGE_SIZE, exportHistory } from "../../../src/services/export/exportHistory";
import { createDraftRecord, createOverriddenRecord } from "../../fakes/createRecord";
import { createTestStorage, SPECIAL_TEXTS } from "../storage/storageTestUtils";

const CURRENT_TIME = new Date("2026-03-10T12:00:00.000Z");
const NOTICE = 'Synthetic "demo" – حالات وهمية';
const TWO_PAGES_OF_RECORDS = createSampleRecords(EXPORT_PAGE_SIZE + 1, CURRENT_TIME);

function createInMemoryFileSharing() {
  const fileSharing = {
    files: [],
    sharedFiles: [],
    isAvailable: async () => true,
    beforeAppend: jest.fn(),
    async createExportFile(fileName) {
      const file = { fileName, text: "" };
      fileSharing.files.push(file);
      return {
        async append(text) {
          fileSharing.beforeAppend();
          file.text += text;
        },
        async share(options) {
          fileSharing.sharedFiles.push({ ...file, ...options });
        },
      };
    },
    async deleteExportFiles() {
      fileSharing.files = [];
    },
  };
  return fileSharing;
}

async function setUpExport(records) {
  const { sqlite, caseRepository } = await createTestStorage(records);
  const fileSharing = createInMemoryFileSharing();
  const services = {
    caseRepository,
    fileSharing,
    appVersion: "1.2.3",
    getCurrentTime: () => CURRENT_TIME,
  };
  const runExport = (format, onProgress) =>
    exportHistory({ services, format, notice: NOTICE, onProgress });
  return { sqlite, caseRepository, fileSharing, runExport };
}

async function exportText(format, records) {
  const { fileSharing, runExport } = await setUpExport(records);
  await runExport(format);
  return fileSharing.sharedFiles[0].text;
}

async function exportCsvRows(records) {
  const text = await exportText("csv", records);
  return Papa.parse(text.replace(/\r\n$/, ""), { header: true, newline: "\r\n" }).data;
}

function createRecordWithText(text) {
  return createOverriddenRecord({ label: text, complaint: text }, { overrideReason: text });
}

test.each([
  ["json", "application/json", "public.json"],
  ["csv", "text/csv", "public.comma-separated-values-text"],
])("shares one %s file with its type", async (format, mimeType, uti) => {
  const { fileSharing, runExport } = await setUpExport([createDraftRecord()]);

  expect(await runExport(format)).toBe("shared");

  expect(fileSharing.sharedFiles).toMatchObject([
    { fileName: `farz-synthetic-cases-2026-03-10.${format}`, mimeType, uti },
  ]);
});

test("writes no file when there are no cases", async () => {
  const { fileSharing, runExport } = await setUpExport([]);

  expect(await runExport("json")).toBe("empty");
  expect(fileSharing.files).toEqual([]);
});

test("writes no file when sharing is unavailable", async () => {
  const { fileSharing, runExport } = await setUpExport([createDraftRecord()]);
  fileSharing.isAvailable = async () => false;

  expect(await runExport("json")).toBe("unavailable");
  expect(fileSharing.files).toEqual([]);
});

test("keeps only the latest export file", async () => {
  const { fileSharing, runExport } = await setUpExport([createDraftRecord()]);

  await runExport("json");
  await runExport("csv");

  expect(fileSharing.files).toMatchObject([{ fileName: "farz-synthetic-cases-2026-03-10.csv" }]);
});

test("reports progress at the start and after each page", async () => {
  const { runExport } = await setUpExport(TWO_PAGES_OF_RECORDS);
  const totalCount = TWO_PAGES_OF_RECORDS.length;
  const onProgress = jest.fn();

  await runExport("json", onProgress);

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, EXPORT_PAGE_SIZE, totalCount].map((exportedCount) => ({ exportedCount, totalCount })),
  );
});

test("a failed write rejects and leaves no file", async () => {
  const { fileSharing, runExport } = await setUpExport([createDraftRecord()]);
  fileSharing.beforeAppend.mockImplementation(() => {
    throw new Error("No space left on device");
  });

  await expect(runExport("json")).rejects.toThrow("No space left");

  expect(fileSharing).toMatchObject({ files: [], sharedFiles: [] });
});

test("a failed read of a later page rejects and leaves no file", async () => {
  const { sqlite, fileSharing, runExport } = await setUpExport(TWO_PAGES_OF_RECORDS);
  // The count and the first page are statements 1 and 2.
  sqlite.failNthStatement(3);

  await expect(runExport("json")).rejects.toThrow("injected");

  expect(fileSharing).toMatchObject({ files: [], sharedFiles: [] });
});

describe("JSON", () => {
  test("holds the metadata and every case with its evaluation and decision", async () => {
    expect(JSON.parse(await exportText("json", TWO_PAGES_OF_RECORDS))).toEqual({
      formatVersion: 1,
      exportedAt: "2026-03-10T12:00:00.000Z",
      appVersion: "1.2.3",
      notice: NOTICE,
      cases: TWO_PAGES_OF_RECORDS.map(({ triageCase, ...rest }) => ({ ...triageCase, ...rest })),
    });
  });

  test.each([...SPECIAL_TEXTS, "=SUM(A1:A9)"])("keeps the text %j unchanged", async (text) => {
    const { cases } = JSON.parse(await exportText("json", [createRecordWithText(text)]));

    expect(cases).toMatchObject([
      { label: text, complaint: text, decision: { overrideReason: text } },
    ]);
  });

  test("stays valid when the remaining cases are deleted during the export", async () => {
    const { caseRepository, fileSharing, runExport } = await setUpExport(TWO_PAGES_OF_RECORDS);

    await runExport("json", ({ exportedCount }) => {
      if (exportedCount > 0) {
        caseRepository.deleteAllCases();
      }
    });

    expect(JSON.parse(fileSharing.sharedFiles[0].text).cases).toHaveLength(EXPORT_PAGE_SIZE);
  });
});

describe("CSV", () => {
  test("starts with a byte order mark and the header", async () => {
    expect(await exportText("csv", [createDraftRecord()])).toMatch(/^\ufeffid,label,/);
  });

  test("has one row per case across pages", async () => {
    const rows = await exportCsvRows(TWO_PAGES_OF_RECORDS);

    expect(rows.map(({ id }) => id)).toEqual(
      TWO_PAGES_OF_RECORDS.map(({ triageCase }) => triageCase.id),
    );
  });

  test("has a column for every field of a case", async () => {
    const record = createDraftRecord({ sourcePresetId: "minor-wound" });

    const [row] = await exportCsvRows([record]);

    const expectedCells = Object.entries(record.triageCase).map(([name, value]) => [
      name,
      String(value),
    ]);
    expect(row).toMatchObject(Object.fromEntries(expectedCells));
  });

  test("flattens the evaluation and the decision", async () => {
    const vitals = { respRate: 26, spo2: 93, systolicBp: 88, heartRate: 95, tempC: 36.8 };
    const record = createOverriddenRecord(vitals, { finalLevel: 4 });

    expect(await exportCsvRows([record])).toMatchObject([
      {
        news2Total: "9",
        news2Rr: "3",
        news2Spo2: "2",
        news2O2: "0",
        news2Sbp: "3",
        news2Hr: "1",
        news2Temp: "0",
        news2Cons: "0",
        news2Band: "high",
        suggestedLevel: "2",
        reasons: "resourcesNone news2FloorHigh",
        banners: "news2High hypotension",
        finalLevel: "4",
        overrideReason: record.decision.overrideReason,
        decidedAt: record.decision.decidedAt,
      },
    ]);
  });

  test("leaves blank vitals and a missing decision empty", async () => {
    expect(await exportCsvRows([createDraftRecord({ spo2: null })])).toMatchObject([
      { spo2: "", news2Total: "", finalLevel: "", overrideReason: "", decidedAt: "" },
    ]);
  });

  test.each(SPECIAL_TEXTS)("keeps the text %j unchanged", async (text) => {
    expect(await exportCsvRows([createRecordWithText(text)])).toMatchObject([
      { label: text, complaint: text, overrideReason: text },
    ]);
  });

  test.each(["=", "+", "-", "@", "\t", "\r", "\n"])(
    "escapes multi-line text that starts with %j",
    async (prefix) => {
      const text = `${prefix}SUM(A1:A9)\nsecond line`;

      expect(await exportCsvRows([createRecordWithText(text)])).toMatchObject([
        { label: `'${text}`, complaint: `'${text}`, overrideReason: `'${text}` },
      ]);
    },
  );
});
