import type { Permissions } from "@/platform/media/Permissions";

export const previewPermissions: Permissions = {
  async requestPermission(permission) {
    // The browser's file chooser needs no permission.
    if (permission === "library") return true;
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: permission === "camera",
        audio: permission === "microphone",
      });
      stream.getTracks().forEach((track) => track.stop());
      return true;
    } catch {
      return false;
    }
  },
  openSettings() {
    window.alert("Allow the camera and microphone in the site settings.");
    return Promise.resolve();
  },
};
