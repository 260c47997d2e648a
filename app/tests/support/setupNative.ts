// Replaces native modules with the mocks that their packages publish.
// Capabilities behind `platform/` are injected instead and need no mock.
import { cleanup } from "@testing-library/react-native/pure";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () =>
  jest.requireActual<object>("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () =>
    jest.requireActual<{ default: object }>(
      "react-native-safe-area-context/jest/mock",
    ).default,
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);

// Jest has no layout engine, so FlashList measures a fixed viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 1194, height: 834 };
  return {
    ...jest.requireActual<object>(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => ({ ...viewport, height: 0 }),
    measureItemLayout: () => ({ ...viewport, height: 40 }),
  };
});

setUpTests();

// The automatic cleanup first yields to the event loop, where the timers of
// React Query and FlashList would update the tree outside `act`.
afterEach(cleanup);
