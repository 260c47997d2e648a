import type { CreateCipher } from "./Cipher";
import type { CreateDictation } from "./Dictation";
import type { FileStore } from "./FileStore";
import type { FileTransfer } from "./FileTransfer";
import type { ImageProcessor } from "./ImageProcessor";
import type { Permissions } from "./Permissions";
import type { PhotoLibrary } from "./PhotoLibrary";
import type { CreateAudioRecorder, StartVideoRecording } from "./Recorders";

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
