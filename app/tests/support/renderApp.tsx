import { createNavigationContainerRef } from "@react-navigation/native";
import { configure, render } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { AppNavigator } from "@/app/navigation/AppNavigator";
import { AppProviders } from "@/app/providers/AppProviders";
import { useMessageStore } from "@/common/feedback/messages";
import { usePromptStore } from "@/common/feedback/prompts";
import type { Routes } from "@/common/navigation/routes";
import { initializeTranslations } from "@/common/translations/initializeTranslations";
import type { CorePlatform } from "@/platform/core/CorePlatform";
import type { SessionManager } from "@/session/SessionManager";

import { createTestDocumentPlatform } from "./testDocumentPlatform";

const WINDOW_SIZES = {
  tablet: { width: 1194, height: 834 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
};

type Route = {
  [Name in keyof Routes]: { name: Name; params?: Routes[Name] };
}[keyof Routes];

interface RenderOptions {
  /** Opened on top of the first screen: the tabs, or Sign-in. */
  route?: Route;
  size?: keyof typeof WINDOW_SIZES;
}

initializeTranslations();
// The default of 1 s is shorter than a first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  useMessageStore.setState({ message: null });
  usePromptStore.setState({ prompt: null });
});

export function setWindowSize(size: keyof typeof WINDOW_SIZES, fontScale = 1) {
  const window = { ...WINDOW_SIZES[size], scale: 2, fontScale };
  Dimensions.set({ window, screen: window });
}

/** Renders the whole app, with its real navigator, on a test device. */
export async function renderApp(
  { session, core }: { session: SessionManager; core: CorePlatform },
  { route, size = "tablet" }: RenderOptions = {},
) {
  setWindowSize(size);
  const documents = createTestDocumentPlatform();
  const navigation = createNavigationContainerRef<Routes>();
  const isSignedIn = session.store.getState().status === "signedIn";
  const firstRoute = { name: isSignedIn ? "Tabs" : "SignIn" };
  const routes =
    route?.name === "Tabs" ? [route] : [firstRoute, route ?? []].flat();
  const view = await render(
    <AppProviders services={{ session, core, documents }}>
      <AppNavigator
        ref={navigation}
        initialState={route && { index: routes.length - 1, routes }}
      />
    </AppProviders>,
  );
  return { view, navigation, documents };
}
