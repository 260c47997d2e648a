import { createExpoCipher } from "@/platform/media/expoCipher";
import { readExpoDurationMs } from "@/platform/media/expoDurationReader";
import { expoImageProcessor } from "@/platform/media/expoImageProcessor";
import { expoPhotoLibrary } from "@/platform/media/expoPhotoLibrary";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";

import { createFixedTextDictation } from "./fixedTextDictation";
import { previewFileStore } from "./previewFileStore";
import { previewFileTransfer } from "./previewFileTransfer";
import { previewPermissions } from "./previewPermissions";
import {
  createPreviewAudioRecorder,
  startPreviewVideoRecording,
} from "./previewRecorders";

export function createPreviewMediaPlatform(): MediaPlatform {
  return {
    files: previewFileStore,
    transfer: previewFileTransfer,
    images: expoImageProcessor,
    permissions: previewPermissions,
    photoLibrary: expoPhotoLibrary,
    createCipher: createExpoCipher,
    createAudioRecorder: createPreviewAudioRecorder,
    startVideoRecording: startPreviewVideoRecording,
    createDictation: createFixedTextDictation,
    readDurationMs: readExpoDurationMs,
  };
}
