// The camera preview and the players are native objects whose packages publish
// no usable mock. Files and recorders are injected through `MediaPlatform`.
jest.mock("expo-camera", () => jest.requireActual<object>("./mockCameraView"));
jest.mock("expo-video", () => ({
  useVideoPlayer: (uri: string) => ({ uri }),
  VideoView: "VideoView",
}));
jest.mock("expo-audio", () => {
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  return {
    setAudioModeAsync: jest.fn(),
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
  };
});
