import type { Dictation, DictationOptions } from "./Dictation";

export function createServerDictation({
  recorder,
  transcribeRecording,
  onTranscript,
}: DictationOptions): Dictation {
  return {
    start: () => recorder.start(),
    async stop() {
      const recording = await recorder.stop();
      onTranscript(await transcribeRecording(recording));
    },
  };
}
