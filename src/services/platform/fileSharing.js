import { Directory, File, FileMode, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

function getExportDirectory() {
  return new Directory(Paths.cache, "exports");
}

// On iOS, File.write with `append` raises an Objective-C exception when the disk is full.
// FileHandle.writeBytes throws an error that JavaScript can catch.
function appendText(file, text) {
  const fileHandle = file.open(FileMode.Append);
  try {
    fileHandle.writeBytes(new TextEncoder().encode(text));
  } finally {
    fileHandle.close();
  }
}

export const fileSharing = {
  isAvailable() {
    return Sharing.isAvailableAsync();
  },

  /** Creates an empty UTF-8 file, replacing an export with the same `fileName`. */
  async createExportFile(fileName) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    return {
      append: async (text) => appendText(file, text),
      // Resolves when the share sheet closes, also on cancel. The receiver may read the file later.
      share: ({ mimeType, uti }) => Sharing.shareAsync(file.uri, { mimeType, UTI: uti }),
    };
  },

  async deleteExportFiles() {
    const exportDirectory = getExportDirectory();
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
  },
};
