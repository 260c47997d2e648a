import { usePreventRemove } from "@react-navigation/native";
import type { CameraView } from "expo-camera";
import { useEffect, useState } from "react";

import { showError } from "@/common/feedback/messages";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import type { EvidenceTarget } from "@/media/MediaService";
import { MAX_VIDEO_BYTE_SIZE, MAX_VIDEO_DURATION_SEC } from "@/media/quality";
import type { Recording } from "@/platform/media/Recorders";

import { saveOrOfferRetry } from "../services/captureRetry";
import { useQualityPreset } from "./useQualityPreset";

interface ActiveVideo {
  /** Stops the camera and resolves once the video is saved. */
  finish: () => Promise<void>;
}

interface VideoCapture {
  phase: "idle" | "starting" | "recording" | "saving";
  savedCount: number;
  startVideo: (camera: CameraView) => Promise<void>;
  stopVideo: () => void;
}

export function useVideoCapture(target: EvidenceTarget): VideoCapture {
  const { media, unsavedEdits } = useWorkspace();
  const { haptics } = useServices().core;
  const navigation = useAppNavigation();
  const { videoBitRate } = useQualityPreset();
  const [phase, setPhase] = useState<VideoCapture["phase"]>("idle");
  const [active, setActive] = useState<ActiveVideo | null>(null);
  const [savedCount, setSavedCount] = useState(0);

  useEffect(() => {
    if (active) return unsavedEdits.register(active.finish);
  }, [active, unsavedEdits]);

  // iOS discards the video of a camera that unmounts while it records.
  usePreventRemove(active !== null, ({ data }) => {
    void active?.finish().then(() => navigation.dispatch(data.action));
  });

  async function saveVideo(recording: Recording): Promise<void> {
    setPhase("saving");
    haptics.play("impact");
    await saveOrOfferRetry(media, async () => {
      await media.saveRecording(target, recording);
      setSavedCount((count) => count + 1);
    });
  }

  async function recordVideo(camera: CameraView): Promise<void> {
    await media.prepareRecording(
      target,
      (videoBitRate / 8) * MAX_VIDEO_DURATION_SEC,
    );
    const recording = media.platform.startVideoRecording(camera, {
      maxDurationSec: MAX_VIDEO_DURATION_SEC,
      maxByteSize: MAX_VIDEO_BYTE_SIZE,
    });
    const completion = recording.result.then(saveVideo, showError);
    setPhase("recording");
    setActive({
      finish() {
        recording.stop();
        return completion;
      },
    });
    await completion;
  }

  return {
    phase,
    savedCount,
    async startVideo(camera) {
      setPhase("starting");
      try {
        await recordVideo(camera);
      } finally {
        setActive(null);
        setPhase("idle");
      }
    },
    stopVideo: () => void active?.finish(),
  };
}
