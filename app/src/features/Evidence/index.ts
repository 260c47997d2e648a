import type { StackScreens } from "@/common/navigation/routes";

import { CameraScreen } from "./screens/CameraScreen";
import { EvidenceViewerScreen } from "./screens/EvidenceViewerScreen";
import { PhotoEditorScreen } from "./screens/PhotoEditorScreen";

export { DictateButton } from "./components/DictateButton";
export { EvidencePanel } from "./components/EvidencePanel";
export { EvidenceThumbnail } from "./components/EvidenceThumbnail";
export { GeneralRecordings } from "./components/GeneralRecordings";
export { MediaStage } from "./components/MediaStage";
export { useCaptureRecovery } from "./hooks/useCaptureRecovery";
export { KIND_ICONS } from "./services/evidenceKinds";
export { useEvidence } from "./hooks/useEvidence";

export const evidenceScreens: StackScreens = {
  Camera: CameraScreen,
  PhotoEditor: PhotoEditorScreen,
  EvidenceViewer: EvidenceViewerScreen,
};
