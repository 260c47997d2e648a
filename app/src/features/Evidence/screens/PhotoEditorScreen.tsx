import type { ReactNode } from "react";

import type { ScreenProps } from "@/common/navigation/routes";

import { EvidenceLoader } from "../components/EvidenceLoader";
import { PhotoEditor } from "../components/PhotoEditor";

export function PhotoEditorScreen({
  route,
}: ScreenProps<"PhotoEditor">): ReactNode {
  return (
    <EvidenceLoader {...route.params}>
      {(evidence) => <PhotoEditor key={evidence.id} original={evidence} />}
    </EvidenceLoader>
  );
}
