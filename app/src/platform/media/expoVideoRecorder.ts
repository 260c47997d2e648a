import type { Recording, StartVideoRecording } from "./Recorders";

export const startExpoVideoRecording: StartVideoRecording = (
  camera,
  { maxDurationSec, maxByteSize },
) => {
  const startTime = Date.now();

  async function recordVideo(): Promise<Recording> {
    const video = await camera.recordAsync({
      maxDuration: maxDurationSec,
      maxFileSize: maxByteSize,
      // iOS applies `videoBitrate` only with a codec. Android ignores this.
      codec: "avc1",
    });
    if (!video) throw new Error("CameraView.recordAsync returned no video");
    return {
      uri: video.uri,
      mimeType: video.uri.endsWith(".mov") ? "video/quicktime" : "video/mp4",
      durationMs: Math.min(Date.now() - startTime, maxDurationSec * 1000),
    };
  }

  return { result: recordVideo(), stop: () => camera.stopRecording() };
};
