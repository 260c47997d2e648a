import type { IconName } from "@/common/components/Icon";
import type { Evidence, EvidenceKind } from "@/domain/records";

export const KIND_ICONS: Record<EvidenceKind, IconName> = {
  photo: "camera-outline",
  video: "video-outline",
  text: "text",
  audio: "waveform",
};

export function getKindKey(
  evidence: Evidence,
): `kind.${EvidenceKind | "annotated"}` {
  return `kind.${evidence.annotatedOf ? "annotated" : evidence.kind}`;
}
