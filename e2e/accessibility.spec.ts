import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import {
  declareWalkthroughTests,
  waitForStableLayout,
  walkthroughs,
} from "./scenes";
import { expect, test } from "./support";

type ColorScheme = "dark" | "light";

async function listSeriousViolations(
  page: Page,
  colorScheme: ColorScheme,
): Promise<string[]> {
  const axe = new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    // The default mode opens a second page per scan, for cross-origin frames.
    .setLegacyMode();
  // The light scan runs every rule, and the dark theme changes only colors.
  if (colorScheme === "dark") axe.withRules("color-contrast");
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary ?? ""}`),
    );
}

test.describe("axe finds no serious violation", () => {
  // A walkthrough scans up to a dozen scenes, each twice.
  test.slow();

  declareWalkthroughTests(walkthroughs, async (page, sceneName) => {
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      // A message that fades out during a scan has a low contrast for a moment.
      await expect
        .poll(() => listSeriousViolations(page, colorScheme), {
          message: `axe violations in ${sceneName} (${colorScheme})`,
        })
        .toEqual([]);
    }
  });
});
