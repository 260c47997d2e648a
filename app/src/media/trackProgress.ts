import type { TransferProgress } from "./MediaService";

/** Publishes the progress of `transfer` until it settles. */
export async function trackProgress<Result>(
  progress: TransferProgress,
  { id, byteSize }: { id: string; byteSize: number },
  transfer: (onProgress: (transferredBytes: number) => void) => Promise<Result>,
): Promise<Result> {
  function setProgress(transferredBytes: number): void {
    const fraction = Math.min(transferredBytes / byteSize, 1);
    progress.setState(new Map(progress.getState()).set(id, fraction), true);
  }

  setProgress(0);
  try {
    return await transfer(setProgress);
  } finally {
    const remaining = new Map(progress.getState());
    remaining.delete(id);
    progress.setState(remaining, true);
  }
}
