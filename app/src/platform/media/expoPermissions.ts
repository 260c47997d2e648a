import { requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { requestPermissionsAsync } from "expo-media-library";
import { Linking, Platform } from "react-native";

import type { Permissions } from "./Permissions";

const REQUESTS = {
  camera: () => Camera.requestCameraPermissionsAsync(),
  microphone: () => requestRecordingPermissionsAsync(),
  // Android's photo picker needs no permission, and the manifest declares none.
  library: () =>
    Platform.OS === "android"
      ? Promise.resolve({ granted: true })
      : requestPermissionsAsync(),
};

export const expoPermissions: Permissions = {
  async requestPermission(permission) {
    const { granted } = await REQUESTS[permission]();
    return granted;
  },
  openSettings: () => Linking.openSettings(),
};
