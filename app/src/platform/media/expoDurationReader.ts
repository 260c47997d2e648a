import { createVideoPlayer } from "expo-video";

const LOAD_TIMEOUT_MS = 30_000;

/** The video player also opens audio files. */
export async function readExpoDurationMs(uri: string): Promise<number | null> {
  const player = createVideoPlayer(uri);
  let timeout: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      timeout = setTimeout(
        () => reject(new Error("VideoPlayer.status stayed at loading")),
        LOAD_TIMEOUT_MS,
      );
      player.addListener("statusChange", ({ status }) => {
        if (status === "readyToPlay") resolve(player.duration * 1000);
        if (status === "error") resolve(null);
      });
    });
  } finally {
    clearTimeout(timeout);
    player.release();
  }
}
