import { expect, type Page, type Route } from "@playwright/test";

import type { Credentials } from "../../dev/seed/apiClient";

/** A browser context that stands for one tablet with its own storage. */
export class Device {
  readonly page: Page;
  private readonly appUrl: string;

  constructor(page: Page, appUrl: string) {
    this.page = page;
    this.appUrl = appUrl;
  }

  /** Starts the app, discarding the memory of a running one as a kill does. */
  async restart(): Promise<void> {
    await this.page.goto(this.appUrl);
  }

  /** Submits the sign-in form without waiting for the outcome. */
  async submitSignIn({ email, password }: Credentials): Promise<void> {
    await this.page.getByRole("textbox", { name: "E-mail" }).fill(email);
    await this.page.getByLabel("Password", { exact: true }).fill(password);
    await this.page.getByRole("button", { name: /Sign in$/ }).click();
  }

  /** Signs in and waits for the Audit Plan. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignIn(credentials);
    await expect(
      this.page.getByRole("heading", { name: "Audit Plan" }),
    ).toBeVisible();
  }

  /** Airplane mode. The app's own files still load, as on a real device. */
  async goOffline(): Promise<void> {
    await this.page.route(this.getBundlePattern(), serveFromTestProcess);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  private getBundlePattern(): string {
    return `${new URL(this.appUrl).origin}/**`;
  }
}

async function serveFromTestProcess(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}
