import type {
  DocumentFile,
  DocumentPlatform,
  SharedFile,
} from "@/platform/documents/documentPlatform";

export interface TestDocumentPlatform extends DocumentPlatform {
  /** The files that the picker returns, in order. Empty cancels the picker. */
  filesToPick: DocumentFile[];
  sharedFiles: SharedFile[];
}

export function createTestDocumentPlatform(): TestDocumentPlatform {
  const filesToPick: DocumentFile[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    filesToPick,
    sharedFiles,
    async pickFile({ maxBytes }) {
      const file = filesToPick.shift();
      if (!file) return { status: "cancelled" };
      if (file.bytes.length > maxBytes) return { status: "tooLarge" };
      return { status: "picked", file };
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
