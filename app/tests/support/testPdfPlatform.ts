import type {
  PdfDocument,
  PdfPlatform,
} from "@/platform/documents/PdfPlatform";

export interface TestPdfPlatform extends PdfPlatform {
  sharedPdfs: PdfDocument[];
  printedPdfs: PdfDocument[];
}

export function createTestPdfPlatform(): TestPdfPlatform {
  const sharedPdfs: PdfDocument[] = [];
  const printedPdfs: PdfDocument[] = [];
  return {
    sharedPdfs,
    printedPdfs,
    sharePdf(document) {
      sharedPdfs.push(document);
      return Promise.resolve();
    },
    printPdf(document) {
      printedPdfs.push(document);
      return Promise.resolve();
    },
  };
}
