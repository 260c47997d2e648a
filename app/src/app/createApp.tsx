import { Inter_300Light } from "@expo-google-fonts/inter/300Light";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { useStore } from "zustand";

import { initializeTranslations } from "@/common/translations/initializeTranslations";
import type { CorePlatform } from "@/platform/core/CorePlatform";
import type { DocumentPlatform } from "@/platform/documents/DocumentPlatform";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";
import { createSessionManager } from "@/session/createSessionManager";

import { AppNavigator } from "./navigation/AppNavigator";
import { AppProviders } from "./providers/AppProviders";

export interface AppDependencies {
  apiUrl: string;
  core: CorePlatform;
  media: MediaPlatform;
  documents: DocumentPlatform;
}

const FONT_SOURCES = {
  Inter_300Light,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Composes the root component from the device capabilities handed in. */
export function createApp({
  apiUrl,
  core,
  media,
  documents,
}: AppDependencies): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  initializeTranslations();
  const session = createSessionManager({ apiUrl, core, media });
  const services = { session, core, documents };
  void session.start();

  return function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const isStarting = useStore(
      session.store,
      ({ status }) => status === "starting",
    );
    const areFontsSettled = areFontsLoaded || fontError !== null;

    useEffect(() => {
      if (areFontsSettled && !isStarting) SplashScreen.hide();
    }, [areFontsSettled, isStarting]);

    if (!areFontsSettled) return null;
    return (
      <AppProviders services={services}>
        <AppNavigator />
      </AppProviders>
    );
  };
}
