export type ToneName =
  "primary" | "positive" | "negative" | "neutral" | "warning" | "information";

/** `text` has a contrast of at least 4.5 on `container` and on any surface. */
interface Tone {
  text: string;
  container: string;
  chart: string;
}

export interface Palette {
  primary: string;
  onPrimary: string;
  background: string;
  backgroundShape: string;
  surface: string;
  inset: string;
  text: string;
  mutedText: string;
  border: string;
  backdrop: string;
  /** The text color on a fill of a tone's `text` color. */
  onTone: string;
  tones: Record<ToneName, Tone>;
}

export const lightPalette: Palette = {
  primary: "#7c3aed",
  onPrimary: "#ffffff",
  background: "#f8fafc",
  backgroundShape: "#f1effb",
  surface: "#ffffff",
  inset: "#f1f5f9",
  text: "#0f172a",
  mutedText: "#556378",
  border: "#e2e8f0",
  backdrop: "rgba(15, 23, 42, 0.45)",
  onTone: "#ffffff",
  tones: {
    primary: { text: "#5b21b6", container: "#ede9fe", chart: "#7c3aed" },
    positive: { text: "#15803d", container: "#dcfce7", chart: "#22c55e" },
    negative: { text: "#b91c1c", container: "#fee2e2", chart: "#ef4444" },
    neutral: { text: "#475569", container: "#e2e8f0", chart: "#94a3b8" },
    warning: { text: "#92400e", container: "#fef3c7", chart: "#f59e0b" },
    information: { text: "#0369a1", container: "#e0f2fe", chart: "#0ea5e9" },
  },
};

export const darkPalette: Palette = {
  primary: "#c084fc",
  onPrimary: "#2e1065",
  background: "#0f172a",
  backgroundShape: "#191d38",
  surface: "#1e293b",
  inset: "#273449",
  text: "#e2e8f0",
  mutedText: "#a3b1c6",
  border: "#334155",
  backdrop: "rgba(2, 6, 23, 0.7)",
  onTone: "#0f172a",
  tones: {
    primary: { text: "#e9d5ff", container: "#3b1d75", chart: "#c084fc" },
    positive: { text: "#34d399", container: "#0b3b2e", chart: "#34d399" },
    negative: { text: "#fca5a5", container: "#4c1519", chart: "#f87171" },
    neutral: { text: "#cbd5e1", container: "#334155", chart: "#7c8ba1" },
    warning: { text: "#fbbf24", container: "#43300a", chart: "#fbbf24" },
    information: { text: "#38bdf8", container: "#0c3550", chart: "#38bdf8" },
  },
};
