import { getDocumentAsync } from "expo-document-picker";

import type {
  DocumentPlatform,
  PickFileOptions,
  PickFileResult,
  SharedFile,
} from "@/platform/documents/DocumentPlatform";

import { createPreviewPdfPlatform } from "./previewPdfPlatform";

async function pickFile(options: PickFileOptions): Promise<PickFileResult> {
  const { assets } = await getDocumentAsync({
    type: options.mimeTypes,
    base64: false,
  });
  const file = assets?.[0]?.file;
  if (!file) return { status: "cancelled" };
  if (file.size > options.maxBytes) return { status: "tooLarge" };
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { status: "picked", file: { name: file.name, bytes } };
}

function downloadFile(file: SharedFile): Promise<void> {
  const blob = new Blob([new Uint8Array(file.bytes)], { type: file.mimeType });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Picks with the browser's file input and shares by downloading. */
export function createPreviewDocumentPlatform(): DocumentPlatform {
  return {
    pickFile,
    shareFile: downloadFile,
    ...createPreviewPdfPlatform(downloadFile),
  };
}
