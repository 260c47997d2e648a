import type { EvidenceTarget } from "@/media/MediaService";

export type CameraMode = "photo" | "video";

export interface EvidenceRoutes {
  Camera: { target: EvidenceTarget; mode: CameraMode };
  PhotoEditor: { auditId: string; evidenceId: string };
  EvidenceViewer: { auditId: string; evidenceId: string; readOnly?: boolean };
}
