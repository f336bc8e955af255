import { CSV_FORMAT } from "./csvFormat";
import { JSON_FORMAT } from "./jsonFormat";

const FILE_FORMATS = { json: JSON_FORMAT, csv: CSV_FORMAT };

// The UI renders between pages, while the next read is pending.
export const EXPORT_PAGE_SIZE = 100;

async function appendRecords({ file, fileFormat, caseRepository, onPageWritten }) {
  let exportedCount = 0;
  let cursor = null;
  do {
    const page = await caseRepository.listRecords({ cursor, limit: EXPORT_PAGE_SIZE });
    // A page is empty if the remaining cases were deleted during the export.
    if (page.items.length === 0) {
      return;
    }
    const separator = exportedCount > 0 ? fileFormat.pageSeparator : "";
    await file.append(separator + fileFormat.formatPage(page.items));
    exportedCount += page.items.length;
    onPageWritten(exportedCount);
    cursor = page.nextCursor;
  } while (cursor);
}

/**
 * Writes every case to a "json" or "csv" file and opens the share sheet on it.
 * Resolves to "shared", "empty" or "unavailable". A failure rejects and leaves no file.
 */
export async function exportHistory({ services, format, notice, onProgress }) {
  const { appVersion, caseRepository, fileSharing } = services;
  const fileFormat = FILE_FORMATS[format];

  const { draft, confirmed, overridden } = await caseRepository.countCasesByState();
  const totalCount = draft + confirmed + overridden;
  if (totalCount === 0) {
    return "empty";
  }
  if (!(await fileSharing.isAvailable())) {
    return "unavailable";
  }

  const reportProgress = (exportedCount) => onProgress?.({ exportedCount, totalCount });
  const exportedAt = services.getCurrentTime().toISOString();
  const fileName = `farz-synthetic-cases-${exportedAt.slice(0, 10)}.${fileFormat.extension}`;
  reportProgress(0);

  // A shared file stays until the next export, because Android's receiver may still be reading it.
  await fileSharing.deleteExportFiles();
  try {
    const file = await fileSharing.createExportFile(fileName);
    await file.append(fileFormat.formatHeader({ exportedAt, appVersion, notice }));
    await appendRecords({ file, fileFormat, caseRepository, onPageWritten: reportProgress });
    await file.append(fileFormat.footer);
    await file.share({ mimeType: fileFormat.mimeType, uti: fileFormat.uti });
    return "shared";
  } catch (error) {
    await fileSharing.deleteExportFiles();
    throw error;
  }
}
