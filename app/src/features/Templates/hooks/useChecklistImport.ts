import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/common/hooks/useServices";
import type { ImportSource } from "@/domain/checklistImport/previewImport";
import {
  proposeMapping,
  proposeSheet,
} from "@/domain/checklistImport/proposeMapping";
import { readWorkbook } from "@/domain/spreadsheet/readWorkbook";
import {
  MAX_FILE_BYTES,
  SpreadsheetError,
  type LegacyEncoding,
} from "@/domain/spreadsheet/workbook";
import type { DocumentFile } from "@/platform/documents/DocumentPlatform";

// File providers label CSV and TSV files inconsistently. Any file may be picked
// and its content decides, so an unsupported one is refused with the cause.
const PICK_OPTIONS = { mimeTypes: ["*/*"], maxBytes: MAX_FILE_BYTES };

interface LoadedFile {
  file: DocumentFile;
  source: ImportSource;
}

interface ChecklistImport {
  loadedFile: LoadedFile | null;
  isReading: boolean;
  /** The failure of the last attempt to pick a file. */
  error: Error | null;
  pickFile: () => void;
  changeSource: (source: ImportSource) => void;
  changeEncoding: (encoding: LegacyEncoding) => void;
}

function loadFile(file: DocumentFile, encoding?: LegacyEncoding): LoadedFile {
  const workbook = readWorkbook(file.bytes, encoding);
  const sheet = proposeSheet(workbook);
  return { file, source: { workbook, sheet, mapping: proposeMapping(sheet) } };
}

export function useChecklistImport(): ChecklistImport {
  const { documents } = useServices();
  const [loadedFile, setLoadedFile] = useState<LoadedFile | null>(null);
  const pick = useMutation({
    async mutationFn() {
      const result = await documents.pickFile(PICK_OPTIONS);
      if (result.status === "cancelled") return;
      setLoadedFile(null);
      if (result.status === "tooLarge") throw new SpreadsheetError("tooLarge");
      setLoadedFile(loadFile(result.file));
    },
  });

  return {
    loadedFile,
    isReading: pick.isPending,
    error: pick.error,
    pickFile: () => pick.mutate(),
    changeSource: (source) =>
      setLoadedFile(loadedFile && { ...loadedFile, source }),
    changeEncoding: (encoding) =>
      setLoadedFile(loadedFile && loadFile(loadedFile.file, encoding)),
  };
}
