import { type ReactNode, useEffect, useState } from "react";

import { MAX_VIDEO_DURATION_SEC } from "@/media/quality";

import { RecordingTimer } from "./RecordingTimer";

const TICK_INTERVAL_MS = 250;

/** Counts from the moment that it mounts. */
export function VideoTimer(): ReactNode {
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    const startTime = Date.now();
    const interval = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startTime) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);
  return (
    <RecordingTimer elapsedSec={elapsedSec} limitSec={MAX_VIDEO_DURATION_SEC} />
  );
}
