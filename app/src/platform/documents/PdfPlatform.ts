export interface PageLayout {
  /** Lengths are in points, 72 to an inch. */
  width: number;
  height: number;
  margin: number;
}

export interface PdfDocument {
  /** The file name with its extension. */
  name: string;
  /** A self-contained page whose `@page` rule agrees with `layout`. */
  html: string;
  layout: PageLayout;
}

/** Lays out HTML on pages with the system's web engine. */
export interface PdfPlatform {
  sharePdf(document: PdfDocument): Promise<void>;
  /** Opens the print dialog. Cancelling it is not an error. */
  printPdf(document: PdfDocument): Promise<void>;
}
