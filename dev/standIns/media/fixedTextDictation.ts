import type { Dictation, DictationOptions } from "@/platform/media/Dictation";

const FIXED_TRANSCRIPT =
  "Training records for the new operators are not complete.";

export function createFixedTextDictation({
  recorder,
  onTranscript,
}: DictationOptions): Dictation {
  return {
    start: () => recorder.start(),
    async stop() {
      await recorder.stop();
      onTranscript(FIXED_TRANSCRIPT);
    },
  };
}
