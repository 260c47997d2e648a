import { createExpoAudioRecorder } from "./expoAudioRecorder";
import { createExpoCipher } from "./expoCipher";
import { readExpoDurationMs } from "./expoDurationReader";
import { expoFileStore } from "./expoFileStore";
import { expoFileTransfer } from "./expoFileTransfer";
import { expoImageProcessor } from "./expoImageProcessor";
import { expoPermissions } from "./expoPermissions";
import { expoPhotoLibrary } from "./expoPhotoLibrary";
import { startExpoVideoRecording } from "./expoVideoRecorder";
import type { MediaPlatform } from "./MediaPlatform";
import { createServerDictation } from "./serverDictation";

export function createExpoMediaPlatform(): MediaPlatform {
  return {
    files: expoFileStore,
    transfer: expoFileTransfer,
    images: expoImageProcessor,
    permissions: expoPermissions,
    photoLibrary: expoPhotoLibrary,
    createCipher: createExpoCipher,
    createAudioRecorder: createExpoAudioRecorder,
    startVideoRecording: startExpoVideoRecording,
    createDictation: createServerDictation,
    readDurationMs: readExpoDurationMs,
  };
}
