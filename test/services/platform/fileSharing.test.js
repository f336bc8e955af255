import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

import { fileSharing } from "../../../src/services/platform/fileSharing";

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock("expo-sharing");

function getExportedFile(fileName) {
  return new File(Paths.cache, "exports", fileName);
}

function mockFullDisk() {
  const fileHandle = {
    writeBytes: () => {
      throw new Error("No space left on device");
    },
    close: jest.fn(),
  };
  jest.spyOn(File.prototype, "open").mockReturnValue(fileHandle);
  return fileHandle;
}

afterEach(() => {
  jest.restoreAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe("isAvailable", () => {
  test.each([true, false])("resolves to %s when expo-sharing does", async (isAvailable) => {
    Sharing.isAvailableAsync.mockResolvedValue(isAvailable);

    await expect(fileSharing.isAvailable()).resolves.toBe(isAvailable);
  });
});

describe("createExportFile", () => {
  test("creates an empty file in the cache's exports directory", async () => {
    await fileSharing.createExportFile("cases.json");

    await expect(getExportedFile("cases.json").text()).resolves.toBe("");
  });

  test("empties an earlier export with the same name", async () => {
    const earlierFile = await fileSharing.createExportFile("cases.json");
    await earlierFile.append("[1]");

    await fileSharing.createExportFile("cases.json");

    await expect(getExportedFile("cases.json").text()).resolves.toBe("");
  });
});

describe("append", () => {
  test("writes chunks in order as UTF-8", async () => {
    const exportFile = await fileSharing.createExportFile("cases.csv");

    await exportFile.append("حمّى,");
    await exportFile.append("fever 🤒");

    await expect(getExportedFile("cases.csv").text()).resolves.toBe("حمّى,fever 🤒");
  });

  test("keeps a leading byte order mark", async () => {
    const exportFile = await fileSharing.createExportFile("cases.csv");

    await exportFile.append("\uFEFFa");

    expect([...(await getExportedFile("cases.csv").bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
  });

  test("rejects and closes the file handle when the write fails", async () => {
    const exportFile = await fileSharing.createExportFile("cases.csv");
    const fileHandle = mockFullDisk();

    await expect(exportFile.append("a")).rejects.toThrow("No space left on device");
    expect(fileHandle.close).toHaveBeenCalledTimes(1);
  });
});

describe("share", () => {
  const FILE_TYPE = { mimeType: "application/json", uti: "public.json" };

  test("opens the share sheet with the file's URI and type", async () => {
    const exportFile = await fileSharing.createExportFile("cases.json");

    await exportFile.share(FILE_TYPE);

    expect(Sharing.shareAsync).toHaveBeenLastCalledWith(getExportedFile("cases.json").uri, {
      mimeType: "application/json",
      UTI: "public.json",
    });
  });

  test("rejects when the share sheet cannot open", async () => {
    Sharing.shareAsync.mockRejectedValueOnce(new Error("Failed to share the file"));
    const exportFile = await fileSharing.createExportFile("cases.json");

    await expect(exportFile.share(FILE_TYPE)).rejects.toThrow("Failed to share the file");
  });
});

describe("deleteExportFiles", () => {
  test("deletes every export", async () => {
    await fileSharing.createExportFile("cases.json");
    await fileSharing.createExportFile("cases.csv");

    await fileSharing.deleteExportFiles();

    expect(getExportedFile("cases.json").exists).toBe(false);
    expect(getExportedFile("cases.csv").exists).toBe(false);
  });

  test("keeps other cached files", async () => {
    const fontFile = new File(Paths.cache, "font.ttf");
    fontFile.create();
    await fileSharing.createExportFile("cases.json");

    await fileSharing.deleteExportFiles();

    expect(fontFile.exists).toBe(true);
  });

  test("resolves when nothing was exported", async () => {
    await expect(fileSharing.deleteExportFiles()).resolves.toBeUndefined();
  });
});
