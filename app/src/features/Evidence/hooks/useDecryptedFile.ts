import { useEffect, useEffectEvent, useState } from "react";

import { useIsOnline } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { Evidence } from "@/domain/records";

type FileState =
  | { status: "loading" }
  | { status: "ready"; uri: string }
  | { status: "failed"; error: unknown };

export type DecryptedFile = FileState & { retry: () => void };

/**
 * A decrypted copy that lasts until the component unmounts. Key the component
 * by the evidence id.
 */
export function useDecryptedFile(evidence: Evidence): DecryptedFile {
  const { media } = useWorkspace();
  const isOnline = useIsOnline();
  const [file, setFile] = useState<FileState>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(0);

  function retry(): void {
    setFile({ status: "loading" });
    setAttemptCount(attemptCount + 1);
  }

  const isDownloadable = isOnline && evidence.remoteKey !== null;
  const [wasDownloadable, setWasDownloadable] = useState(isDownloadable);
  if (isDownloadable !== wasDownloadable) {
    setWasDownloadable(isDownloadable);
    if (isDownloadable && file.status === "failed") retry();
  }

  const createCopy = useEffectEvent(() => media.createDecryptedCopy(evidence));
  useEffect(() => {
    let isCurrent = true;
    const copy = createCopy().then(
      (uri) => {
        if (isCurrent) setFile({ status: "ready", uri });
        return uri;
      },
      (error: unknown) => {
        if (isCurrent) setFile({ status: "failed", error });
        return null;
      },
    );
    return () => {
      isCurrent = false;
      void copy.then(async (uri) => {
        if (uri !== null) await media.platform.files.deleteCacheFile(uri);
      });
    };
  }, [media, attemptCount]);

  return { ...file, retry };
}
