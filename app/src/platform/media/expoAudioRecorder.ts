import {
  AudioModule,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";

import type { AudioRecorder, Recording } from "./Recorders";

const SILENCE_DB = -160;

function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

/**
 * `useAudioRecorder` releases its recorder when the component unmounts, which
 * would discard a recording in progress. This recorder lives until `stop`.
 */
export function createExpoAudioRecorder(bitRate: number): AudioRecorder {
  const options: RecordingOptions = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate,
    isMeteringEnabled: true,
  };
  // The native constructor reads the platform's options at the top level.
  const recorder = new AudioModule.AudioRecorder({
    ...options,
    ...(Platform.OS === "ios" ? options.ios : options.android),
  });
  let recording: Promise<Recording> | undefined;

  async function finishRecording(): Promise<Recording> {
    // `stop` resets the duration.
    const durationMs = recorder.getStatus().durationMillis;
    const { uri } = recorder;
    await recorder.stop().finally(() => recorder.release());
    if (!uri) throw new Error("AudioRecorder.uri is empty");
    // Restoring playback routing must not put the finished recording at risk.
    await Promise.allSettled([setRecordingAllowed(false)]);
    return { uri, mimeType: "audio/mp4", durationMs };
  }

  return {
    async start() {
      try {
        await setRecordingAllowed(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch (error) {
        recorder.release();
        throw error;
      }
    },
    getStatus() {
      // A released recorder throws on every call.
      if (recording) {
        return { isRecording: false, durationMs: 0, levelDb: SILENCE_DB };
      }
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return {
        isRecording,
        durationMs: durationMillis,
        levelDb: metering ?? SILENCE_DB,
      };
    },
    stop: () => (recording ??= finishRecording()),
  };
}
