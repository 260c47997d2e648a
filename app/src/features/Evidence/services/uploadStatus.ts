import type { IconName } from "@/common/components/Icon";
import type { ToneName } from "@/common/theme/palettes";
import type { EvidenceItem } from "@/database/repositories/evidence";
import type { MediaFile } from "@/database/repositories/media";

/** `remote` is a colleague's file that the server does not have yet. */
export type UploadStatus = MediaFile["uploadState"] | "remote";

export const UPLOAD_APPEARANCES: Record<
  UploadStatus,
  { icon: IconName; tone: ToneName }
> = {
  local: { icon: "cloud-upload-outline", tone: "warning" },
  uploading: { icon: "cloud-sync-outline", tone: "information" },
  uploaded: { icon: "cloud-check-outline", tone: "positive" },
  failed: { icon: "cloud-alert-outline", tone: "negative" },
  remote: { icon: "cloud-clock-outline", tone: "neutral" },
};

export function getUploadStatus({
  media,
  remoteKey,
}: EvidenceItem): UploadStatus {
  return media?.uploadState ?? (remoteKey === null ? "remote" : "uploaded");
}
