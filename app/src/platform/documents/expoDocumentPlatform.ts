import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type {
  DocumentPlatform,
  PickFileOptions,
  PickFileResult,
  SharedFile,
} from "./DocumentPlatform";
import { createExpoPdfPlatform } from "./expoPdfPlatform";

async function pickFile(options: PickFileOptions): Promise<PickFileResult> {
  const { assets } = await getDocumentAsync({ type: options.mimeTypes });
  const asset = assets?.[0];
  if (!asset) return { status: "cancelled" };

  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > options.maxBytes) return { status: "tooLarge" };
    const bytes = await cachedCopy.bytes();
    return { status: "picked", file: { name: asset.name, bytes } };
  } finally {
    cachedCopy.delete();
  }
}

function deleteSharedFiles(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export function createExpoDocumentPlatform(): DocumentPlatform {
  // On Android the receiving app may read the file after `shareAsync` resolves,
  // so a shared file is deleted by the next share or the next launch.
  const shareDirectory = new Directory(Paths.cache, "shared");
  deleteSharedFiles(shareDirectory);

  async function shareFile(sharedFile: SharedFile): Promise<void> {
    deleteSharedFiles(shareDirectory);
    shareDirectory.create();
    const file = new File(shareDirectory, sharedFile.name);
    await file.write(sharedFile.bytes);
    await shareAsync(file.uri, {
      mimeType: sharedFile.mimeType,
      dialogTitle: sharedFile.name,
    });
  }

  return { pickFile, shareFile, ...createExpoPdfPlatform(shareFile) };
}
