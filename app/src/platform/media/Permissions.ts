export type MediaPermission = "camera" | "microphone" | "library";

export interface Permissions {
  /** Prompts if the system still allows it. Resolves to true when granted. */
  requestPermission(permission: MediaPermission): Promise<boolean>;
  openSettings(): Promise<void>;
}
