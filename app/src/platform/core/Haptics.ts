export type HapticFeedback = "selection" | "impact" | "success" | "warning";

export interface Haptics {
  play(feedback: HapticFeedback): void;
}
