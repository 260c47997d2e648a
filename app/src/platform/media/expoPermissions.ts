import { requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { requestPermissionsAsync } from "expo-media-library";
import { Linking } from "react-native";

import type { Permissions } from "./Permissions";

const REQUESTS = {
  camera: () => Camera.requestCameraPermissionsAsync(),
  microphone: () => requestRecordingPermissionsAsync(),
  library: () => requestPermissionsAsync(false, ["photo"]),
};

export const expoPermissions: Permissions = {
  async requestPermission(permission) {
    const { granted } = await REQUESTS[permission]();
    return granted;
  },
  openSettings: () => Linking.openSettings(),
};
