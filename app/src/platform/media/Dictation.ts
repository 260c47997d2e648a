import type { AudioRecorder, Recording } from "./Recorders";

export interface Dictation {
  start(): Promise<void>;
  /** Resolves after `onTranscript`. Rejects if recognition fails. */
  stop(): Promise<void>;
}

export interface DictationOptions {
  /** The caller owns the recorder, so that it can keep the audio on failure. */
  recorder: AudioRecorder;
  /** Sends the recording to `POST /transcribe`. */
  transcribeRecording: (recording: Recording) => Promise<string>;
  onTranscript: (transcript: string) => void;
}

export type CreateDictation = (options: DictationOptions) => Dictation;
