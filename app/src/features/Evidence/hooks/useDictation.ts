import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { runTask, showMessage } from "@/common/feedback/messages";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { EvidenceTarget } from "@/media/MediaService";
import type { Dictation } from "@/platform/media/Dictation";
import type { AudioRecorder } from "@/platform/media/Recorders";

import { useMicrophone } from "./useMicrophone";
import { useSpeechRecognition } from "./useSpeechRecognition";

type DictationStep =
  | { name: "listening"; dictation: Dictation }
  | { name: "transcribing" }
  | { name: "confirming"; transcript: string }
  | { name: "failed"; reason: string };

export interface DictationSession {
  recorder: AudioRecorder;
  step: DictationStep;
  stopListening: () => void;
  keepAudio: () => void;
  discardAudio: () => void;
}

interface DictationControls {
  unavailableReason: string | null;
  /** Null unless a dictation is under way. */
  session: DictationSession | null;
  startDictation: () => void;
}

export function useDictation(target: EvidenceTarget): DictationControls {
  const { t } = useTranslation("evidence");
  const { platform } = useWorkspace().media;
  const { haptics } = useServices().core;
  const { unavailableReason, transcribeFile } = useSpeechRecognition();
  const { recorder, startRecording, keepAudio, discardAudio } =
    useMicrophone(target);
  const [state, setState] = useState<{
    recorder: AudioRecorder;
    step: DictationStep;
  }>();
  const step = state?.recorder === recorder ? state.step : null;

  useEffect(() => {
    if (step?.name !== "failed") return;
    runTask(() => keepAudio(t("dictation.failed", { reason: step.reason })));
  }, [step, keepAudio, t]);

  /** Ignores the late result of a dictation that was already dismissed. */
  function setStep(owner: AudioRecorder, nextStep: DictationStep): void {
    setState((current) =>
      current?.recorder === owner
        ? { recorder: owner, step: nextStep }
        : current,
    );
  }

  function startListening(created: AudioRecorder): Promise<void> {
    const dictation = platform.createDictation({
      recorder: created,
      transcribeRecording: transcribeFile,
      onTranscript: (text) =>
        setStep(
          created,
          text.trim()
            ? { name: "confirming", transcript: text.trim() }
            : { name: "failed", reason: t("dictation.noSpeech") },
        ),
    });
    setState({ recorder: created, step: { name: "listening", dictation } });
    return dictation.start();
  }

  function stopListening(): void {
    if (!recorder || step?.name !== "listening") return;
    setStep(recorder, { name: "transcribing" });
    step.dictation.stop().catch((error: unknown) => {
      setStep(recorder, { name: "failed", reason: getErrorMessage(error) });
    });
  }

  return {
    unavailableReason,
    session: recorder &&
      step && {
        recorder,
        step,
        stopListening,
        keepAudio: () => runTask(keepAudio),
        discardAudio: () => runTask(discardAudio),
      },
    startDictation() {
      if (unavailableReason === null) {
        runTask(() => startRecording(startListening));
      } else {
        haptics.play("warning");
        showMessage(unavailableReason);
      }
    },
  };
}
