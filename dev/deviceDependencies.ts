import Constants from "expo-constants";

import type { AppDependencies } from "@/app/createApp";
import { createExpoCorePlatform } from "@/platform/core/expoCorePlatform";
import { createExpoDocumentPlatform } from "@/platform/documents/expoDocumentPlatform";
import { createExpoMediaPlatform } from "@/platform/media/expoMediaPlatform";

import { createFixedTextDictation } from "./standIns/media/fixedTextDictation";

/** The API is on the computer from which the device loaded the bundle. */
export function createDependencies(apiPort: string): AppDependencies {
  const { hostname } = new URL(
    `http://${Constants.expoConfig?.hostUri ?? "localhost"}`,
  );
  return {
    apiUrl: `http://${hostname}:${apiPort}`,
    core: createExpoCorePlatform(),
    media: {
      ...createExpoMediaPlatform(),
      createDictation: createFixedTextDictation,
    },
    documents: createExpoDocumentPlatform(),
  };
}
