import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { runTask, showMessage } from "@/common/feedback/messages";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { EvidenceTarget } from "@/media/MediaService";
import { MAX_AUDIO_DURATION_SEC } from "@/media/quality";
import type { AudioRecorder } from "@/platform/media/Recorders";

import { saveOrOfferRetry } from "../services/captureRetry";
import { usePermission } from "./usePermission";
import { useQualityPreset } from "./useQualityPreset";

interface Microphone {
  /** Set from `startRecording` until the audio is kept or discarded. */
  recorder: AudioRecorder | null;
  /** `start` receives the new recorder and must start it. */
  startRecording: (
    start: (recorder: AudioRecorder) => Promise<void>,
  ) => Promise<void>;
  /** Saves the audio as evidence and shows `message`. Does nothing twice. */
  keepAudio: (message?: string) => Promise<void>;
  discardAudio: () => Promise<void>;
}

/**
 * Owns one audio recording. Backgrounding, logging out, leaving the screen or
 * the question, and starting another recording all keep it as evidence.
 */
export function useMicrophone(target: EvidenceTarget): Microphone {
  const { t } = useTranslation("evidence");
  const { media, unsavedEdits } = useWorkspace();
  const { haptics } = useServices().core;
  const { audioBitRate } = useQualityPreset();
  const ensurePermission = usePermission();
  const [recorder, setRecorder] = useState<AudioRecorder | null>(null);
  const activeRef = useRef<AudioRecorder | null>(null);
  const isStartingRef = useRef(false);

  const stopRecorder = useCallback(async () => {
    const active = activeRef.current;
    activeRef.current = null;
    setRecorder(null);
    return active?.stop();
  }, []);

  // The finding can appear during a recording, so it is read when saving.
  const findingIdRef = useRef(target.findingId);
  useEffect(() => {
    findingIdRef.current = target.findingId;
  });

  const { auditId, questionId, actionId } = target;
  const keepAudio = useCallback(
    async (message: string = t("recorder.saved")) => {
      const findingId = findingIdRef.current;
      const recording = await stopRecorder();
      if (!recording) return;
      await saveOrOfferRetry(media, async () => {
        const owner = { auditId, questionId, actionId, findingId };
        await media.saveRecording(owner, recording);
        haptics.play("impact");
        showMessage(message);
      });
    },
    [auditId, questionId, actionId, media, haptics, stopRecorder, t],
  );

  // Detects a blur or a target change that happens while the recorder starts.
  const blurCountRef = useRef(0);
  useEffect(() => unsavedEdits.register(keepAudio), [unsavedEdits, keepAudio]);
  useFocusEffect(
    useCallback(
      () => () => {
        blurCountRef.current += 1;
        runTask(keepAudio);
      },
      [keepAudio],
    ),
  );

  async function discardAudio(): Promise<void> {
    const recording = await stopRecorder();
    if (recording) await media.platform.files.deleteCacheFile(recording.uri);
  }

  return {
    recorder,
    keepAudio,
    discardAudio,
    async startRecording(start) {
      if (isStartingRef.current) return;
      isStartingRef.current = true;
      const blurCount = blurCountRef.current;
      try {
        if (!(await ensurePermission("microphone"))) return;
        await unsavedEdits.flushAll();
        await media.prepareRecording(
          target,
          (audioBitRate / 8) * MAX_AUDIO_DURATION_SEC,
        );
        const created = media.platform.createAudioRecorder(audioBitRate);
        await start(created);
        activeRef.current = created;
        if (blurCountRef.current === blurCount) setRecorder(created);
        else await discardAudio();
      } finally {
        isStartingRef.current = false;
      }
    },
  };
}
