import type { SharedFile } from "@/platform/documents/DocumentPlatform";
import type {
  PdfDocument,
  PdfPlatform,
} from "@/platform/documents/PdfPlatform";

function printInFrame({ html }: PdfDocument): Promise<void> {
  return new Promise((resolve) => {
    const frame = document.createElement("iframe");
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener("load", () => {
      frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

/** A page cannot write a PDF, so sharing downloads the HTML to be rendered. */
export function createPreviewPdfPlatform(
  downloadFile: (file: SharedFile) => Promise<void>,
): PdfPlatform {
  return {
    printPdf: printInFrame,
    sharePdf: ({ name, html }) =>
      downloadFile({
        name: `${name}.html`,
        bytes: new TextEncoder().encode(html),
        mimeType: "text/html",
      }),
  };
}
