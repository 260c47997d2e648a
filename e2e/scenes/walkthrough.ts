import type { Locator, Page } from "@playwright/test";

import { english } from "@/common/translations/en";
import { spanish } from "@/common/translations/es";

import { type Device, expect, test, type TestCompany } from "../support";
import { AppDriver, type AppText } from "./AppDriver";

export interface WalkthroughContext {
  app: AppDriver;
  device: Device;
  company: TestCompany;
  text: AppText;
  /** Waits for `landmark`, a text or an element, and hands the scene over. */
  showScene: (name: string, landmark: string | Locator) => Promise<void>;
}

/** Visits several scenes on one signed-out device of a new company. */
export type Walkthrough = (context: WalkthroughContext) => Promise<void>;

/** Declares one test per walkthrough, which calls `visitScene` at each scene. */
export function declareWalkthroughTests(
  walkthroughs: Record<string, Walkthrough>,
  visitScene: (page: Page, sceneName: string) => Promise<void>,
): void {
  for (const [title, runWalkthrough] of Object.entries(walkthroughs)) {
    test(title, async ({ company, openDevice, locale }) => {
      const text = locale?.startsWith("es") ? spanish : english;
      const device = await openDevice(null, { reducedMotion: "reduce" });
      const app = new AppDriver(device.page, text);
      const showScene: WalkthroughContext["showScene"] = (name, landmark) =>
        test.step(name, async () => {
          await expect(
            typeof landmark === "string" ? app.getText(landmark) : landmark,
          ).toBeVisible();
          await visitScene(device.page, name);
        });
      await runWalkthrough({ app, device, company, text, showScene });
    });
  }
}
