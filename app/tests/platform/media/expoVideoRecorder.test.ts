import { startExpoVideoRecording } from "@/platform/media/expoVideoRecorder";

test.each([
  ["file:///Camera/clip.mov", "video/quicktime"],
  ["file:///Camera/clip.mp4", "video/mp4"],
])("%s is reported as %s", async (uri, mimeType) => {
  const camera = {
    recordAsync: () => Promise.resolve({ uri }),
    stopRecording: jest.fn(),
  };

  const { result } = startExpoVideoRecording(camera, {
    maxDurationSec: 120,
    maxByteSize: 1000,
  });

  expect(await result).toMatchObject({ uri, mimeType });
});
