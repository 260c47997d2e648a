import type { CreateCipher } from "./cipher";
import type { CreateDictation } from "./dictation";
import type { FileStore } from "./fileStore";
import type { FileTransfer } from "./fileTransfer";
import type { ImageProcessor } from "./imageProcessor";
import type { Permissions } from "./permissions";
import type { PhotoLibrary } from "./photoLibrary";
import type { CreateAudioRecorder, StartVideoRecording } from "./recorders";

/** The device capabilities that capture, store and transfer evidence files. */
export interface MediaPlatform {
  files: FileStore;
  transfer: FileTransfer;
  images: ImageProcessor;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  createCipher: CreateCipher;
  createAudioRecorder: CreateAudioRecorder;
  startVideoRecording: StartVideoRecording;
  createDictation: CreateDictation;
  /** Resolves to null if the audio or video at `uri` is not playable. */
  readDurationMs: (uri: string) => Promise<number | null>;
}
