/** Colors over photos and video, which are the same in both themes. */
export const mediaColors = {
  stage: "#020617",
  scrim: "rgba(2, 6, 23, 0.65)",
  content: "#ffffff",
  videoTile: "#1e293b",
  recording: "#ef4444",
} as const;

export const markColors = {
  red: "#ef4444",
  yellow: "#facc15",
  green: "#22c55e",
  blue: "#38bdf8",
  white: "#ffffff",
  black: "#0f172a",
} as const;

export type MarkColorName = keyof typeof markColors;
