import type { CameraView } from "expo-camera";
import { useState } from "react";

import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { EvidenceTarget } from "@/media/MediaService";

import { saveOrOfferRetry } from "../services/captureRetry";
import { usePermission } from "./usePermission";

/** A 12 MP photo before compression. */
const CAPTURED_PHOTO_BYTE_SIZE = 8 * 1024 * 1024;

interface PhotoCapture {
  /** True while the sensor is busy. Saving does not delay the next photo. */
  isExposing: boolean;
  isSaving: boolean;
  savedIds: string[];
  takePhoto: (camera: CameraView) => Promise<void>;
  importPhotos: () => Promise<void>;
}

export function usePhotoCapture(target: EvidenceTarget): PhotoCapture {
  const { media } = useWorkspace();
  const { haptics } = useServices().core;
  const ensurePermission = usePermission();
  const [isExposing, setIsExposing] = useState(false);
  const [savingCount, setSavingCount] = useState(0);
  const [savedIds, setSavedIds] = useState<string[]>([]);

  async function savePhoto(uri: string): Promise<void> {
    setSavingCount((count) => count + 1);
    try {
      const evidenceId = await media.savePhoto(target, uri);
      setSavedIds((ids) => [...ids, evidenceId]);
    } finally {
      setSavingCount((count) => count - 1);
    }
  }

  return {
    isExposing,
    isSaving: savingCount > 0,
    savedIds,
    async takePhoto(camera) {
      setIsExposing(true);
      try {
        await media.assertFreeSpace(CAPTURED_PHOTO_BYTE_SIZE);
        const { uri } = await camera.takePictureAsync({ quality: 0.95 });
        haptics.play("impact");
        void saveOrOfferRetry(media, () => savePhoto(uri));
      } finally {
        setIsExposing(false);
      }
    },
    async importPhotos() {
      if (!(await ensurePermission("library"))) return;
      const uris = await media.platform.photoLibrary.pickPhotos();
      await Promise.all(
        uris.map((uri) => saveOrOfferRetry(media, () => savePhoto(uri))),
      );
    },
  };
}
