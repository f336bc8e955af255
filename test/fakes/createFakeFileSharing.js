/** Returns the fileSharing service on an in-memory cache. Its methods are Jest mocks. */
export function createFakeFileSharing() {
  const cachedFiles = new Map();
  const sharedFiles = [];

  return {
    isAvailable: jest.fn(async () => true),
    createExportFile: jest.fn(async (fileName) => {
      cachedFiles.set(fileName, "");
      return {
        async append(text) {
          cachedFiles.set(fileName, cachedFiles.get(fileName) + text);
        },
        async share({ mimeType }) {
          sharedFiles.push({ fileName, mimeType, text: cachedFiles.get(fileName) });
        },
      };
    }),
    deleteExportFiles: jest.fn(async () => cachedFiles.clear()),

    /** File name to text, for each file in the cache. */
    cachedFiles,

    /** One { fileName, mimeType, text } per opening of the share sheet. */
    sharedFiles,
  };
}
