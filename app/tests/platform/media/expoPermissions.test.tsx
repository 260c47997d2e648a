import { requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

import { expoPermissions } from "@/platform/media/expoPermissions";

jest.mock("expo-media-library", () => ({
  requestPermissionsAsync: jest.fn(() => Promise.resolve({ granted: false })),
}));

test("only iOS asks for access to the photo library", async () => {
  const isIos = Platform.OS === "ios";

  const isGranted = await expoPermissions.requestPermission("library");

  expect(isGranted).toBe(!isIos);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});
