import path from "node:path";

import type { ViewportSize } from "@playwright/test";

import { rootDirectory } from "../../dev/processes/settings";
import {
  declareWalkthroughTests,
  waitForStableLayout,
  walkthroughs,
} from "../scenes";
import { test, viewports } from "../support";

const viewportNames = (
  process.env.SCREENSHOT_VIEWPORTS ?? "tablet,tabletPortrait,phone"
).split(",");

function getViewport(name: string): ViewportSize {
  const viewport = new Map(Object.entries(viewports)).get(name);
  if (viewport) return viewport;
  throw new Error(
    `SCREENSHOT_VIEWPORTS has "${name}"; expected any of ${Object.keys(viewports).join(", ")}.`,
  );
}

declareWalkthroughTests(walkthroughs, async (page, sceneName) => {
  const initialViewport = page.viewportSize() ?? viewports.tablet;
  const { locale = "" } = test.info().project.use;
  await page.mouse.move(0, 0);
  for (const viewportName of viewportNames) {
    await page.setViewportSize(getViewport(viewportName));
    // react-native-web misses a scheme change in the frame of a resize.
    await waitForStableLayout(page);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      const directory = path.join(
        rootDirectory,
        "screenshots",
        locale,
        `${viewportName}-${colorScheme}`,
      );
      await page.screenshot({ path: path.join(directory, `${sceneName}.png`) });
    }
  }
  await page.setViewportSize(initialViewport);
});
