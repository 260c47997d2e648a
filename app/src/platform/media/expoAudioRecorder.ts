import {
  AudioModule,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";

import type { AudioRecorder, Recording } from "./recorders";

const SILENCE_DB = -160;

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
    await recorder.stop();
    const { uri } = recorder;
    recorder.release();
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
    });
    if (!uri) throw new Error("AudioRecorder.uri is empty after stop");
    return { uri, mimeType: "audio/mp4", durationMs };
  }

  return {
    async start() {
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
      });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    getStatus() {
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
