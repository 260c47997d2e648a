import { File } from "expo-file-system";
import { printAsync, type PrintOptions, printToFileAsync } from "expo-print";

import type { SharedFile } from "./DocumentPlatform";
import type { PdfDocument, PdfPlatform } from "./PdfPlatform";

/** iOS takes its margins from these options, and Android from `@page`. */
function getPrintOptions({ html, layout }: PdfDocument): PrintOptions {
  const { width, height, margin } = layout;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html, width, height, margins };
}

async function renderPdf(document: PdfDocument): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    ...getPrintOptions(document),
    // Android would otherwise apply the system's font scale to the document.
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** iOS rejects `printAsync` with this code when the dialog is dismissed. */
function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_PRINT_INCOMPLETE"
  );
}

export function createExpoPdfPlatform(
  shareFile: (file: SharedFile) => Promise<void>,
): PdfPlatform {
  return {
    async sharePdf(document) {
      await shareFile({
        name: document.name,
        bytes: await renderPdf(document),
        mimeType: "application/pdf",
      });
    },
    async printPdf(document) {
      try {
        await printAsync(getPrintOptions(document));
      } catch (error) {
        if (!isCancellation(error)) throw error;
      }
    },
  };
}
