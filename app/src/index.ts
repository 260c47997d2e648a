import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createApp } from "@/app/createApp";
import { createExpoCorePlatform } from "@/platform/core/expoCorePlatform";
import { createExpoDocumentPlatform } from "@/platform/documents/expoDocumentPlatform";
import { createExpoMediaPlatform } from "@/platform/media/expoMediaPlatform";

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== "string") {
  throw new Error("extra.apiUrl is missing from the app config");
}

registerRootComponent(
  createApp({
    apiUrl,
    core: createExpoCorePlatform(),
    media: createExpoMediaPlatform(),
    documents: createExpoDocumentPlatform(),
  }),
);
