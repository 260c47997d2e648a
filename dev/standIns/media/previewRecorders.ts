import type { MediaType } from "@/domain/records";
import type {
  AudioRecorder,
  Recording,
  StartVideoRecording,
} from "@/platform/media/Recorders";

import { addCacheFile } from "./previewFileStore";

/** Records `stream` until `stop`, then releases its devices. */
function recordStream(stream: MediaStream, mimeType: MediaType) {
  const recorder = new MediaRecorder(stream, { mimeType });
  const startTime = Date.now();
  const getDurationMs = () => Date.now() - startTime;
  const result = new Promise<Recording>((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      stream.getTracks().forEach((track) => track.stop());
      resolve({
        uri: addCacheFile(data),
        mimeType,
        durationMs: getDurationMs(),
      });
    };
  });
  recorder.start();
  return { recorder, result, getDurationMs };
}

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peak = Math.max(...samples.map(Math.abs));
  return Math.max(-160, 20 * Math.log10(peak));
}

export function createPreviewAudioRecorder(): AudioRecorder {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  let session: ReturnType<typeof recordStream> | undefined;
  return {
    async start() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      context.createMediaStreamSource(stream).connect(analyser);
      session = recordStream(stream, "audio/webm");
      void session.result.then(() => context.close());
    },
    getStatus: () => ({
      isRecording: session?.recorder.state === "recording",
      durationMs: session?.getDurationMs() ?? 0,
      levelDb: measureLevelDb(analyser),
    }),
    async stop() {
      if (!session) throw new Error("AudioRecorder.stop called before start");
      session.recorder.stop();
      return session.result;
    },
  };
}

export const startPreviewVideoRecording: StartVideoRecording = (
  _camera,
  { maxDurationSec },
) => {
  const session = navigator.mediaDevices
    .getUserMedia({ audio: true, video: true })
    .then((stream) => recordStream(stream, "video/webm"));
  const stop = () => void session.then(({ recorder }) => recorder.stop());
  const timeout = setTimeout(stop, maxDurationSec * 1000);
  return {
    result: session
      .then(({ result }) => result)
      .finally(() => clearTimeout(timeout)),
    stop,
  };
};
