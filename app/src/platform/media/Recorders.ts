import type { CameraView } from "expo-camera";

import type { MediaType } from "@/domain/records";

/** A finished audio or video recording in the cache. */
export interface Recording {
  uri: string;
  mimeType: MediaType;
  durationMs: number;
}

export interface AudioRecorderStatus {
  /** False once the system has interrupted the recording, as a call does. */
  isRecording: boolean;
  durationMs: number;
  /** The input level in dBFS, from -160 to 0. */
  levelDb: number;
}

/** Makes one recording. */
export interface AudioRecorder {
  start(): Promise<void>;
  getStatus(): AudioRecorderStatus;
  /** Every call resolves to the same recording. */
  stop(): Promise<Recording>;
}

export type CreateAudioRecorder = (bitRate: number) => AudioRecorder;

export interface VideoRecording {
  /** Resolves after `stop`, at the duration limit, or on an interruption. */
  result: Promise<Recording>;
  stop(): void;
}

export type StartVideoRecording = (
  camera: Pick<CameraView, "recordAsync" | "stopRecording">,
  limits: { maxDurationSec: number; maxByteSize: number },
) => VideoRecording;
