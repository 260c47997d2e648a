import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactNode } from "react";

import type { Size } from "@/common/drawing/geometry";

interface VideoPlayerProps {
  uri: string;
  label: string;
  viewport: Size;
}

export function VideoPlayer({
  uri,
  label,
  viewport,
}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri);
  return (
    <VideoView
      aria-label={label}
      player={player}
      nativeControls
      contentFit="contain"
      style={viewport}
    />
  );
}
