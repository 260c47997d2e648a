import type {
  DocumentFile,
  DocumentPlatform,
  PickFileResult,
  SharedFile,
} from "@/platform/documents/DocumentPlatform";

import { createTestPdfPlatform, type TestPdfPlatform } from "./testPdfPlatform";

export interface TestDocumentPlatform
  extends DocumentPlatform, TestPdfPlatform {
  /** The files that the picker returns, in order. Empty cancels the picker. */
  filesToPick: DocumentFile[];
  sharedFiles: SharedFile[];
}

export function createTestDocumentPlatform(): TestDocumentPlatform {
  const filesToPick: DocumentFile[] = [];
  const sharedFiles: SharedFile[] = [];

  function takeNextFile(maxBytes: number): PickFileResult {
    const file = filesToPick.shift();
    if (!file) return { status: "cancelled" };
    if (file.bytes.length > maxBytes) return { status: "tooLarge" };
    return { status: "picked", file };
  }

  return {
    ...createTestPdfPlatform(),
    filesToPick,
    sharedFiles,
    pickFile: ({ maxBytes }) => Promise.resolve(takeNextFile(maxBytes)),
    shareFile(file) {
      sharedFiles.push(file);
      return Promise.resolve();
    },
  };
}
