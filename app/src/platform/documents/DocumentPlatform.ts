import type { PdfPlatform } from "./PdfPlatform";

export interface DocumentFile {
  /** The file name with its extension. */
  name: string;
  bytes: Uint8Array;
}

export interface SharedFile extends DocumentFile {
  mimeType: string;
}

export interface PickFileOptions {
  mimeTypes: string[];
  maxBytes: number;
}

export type PickFileResult =
  | { status: "picked"; file: DocumentFile }
  | { status: "cancelled" }
  | { status: "tooLarge" };

/** Exchanges files with other apps. */
export interface DocumentPlatform extends PdfPlatform {
  /** Opens the system picker. A file over `maxBytes` is not read. */
  pickFile(options: PickFileOptions): Promise<PickFileResult>;
  /** Opens the share sheet. Build `file.name` with `createFileName`. */
  shareFile(file: SharedFile): Promise<void>;
}
