// A download stands in for the share sheet.
let exportUrl = null;

export const browserFileSharing = {
  isAvailable: async () => true,

  async createExportFile(fileName) {
    const parts = [];
    return {
      append: async (text) => {
        parts.push(text);
      },
      share: async ({ mimeType }) => {
        exportUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        const link = Object.assign(document.createElement("a"), {
          href: exportUrl,
          download: fileName,
        });
        document.body.append(link);
        link.click();
        link.remove();
      },
    };
  },

  async deleteExportFiles() {
    URL.revokeObjectURL(exportUrl);
  },
};
