import { expect, type Locator, type Page } from "@playwright/test";

import type { english } from "@/common/translations/en";
import type { Translation } from "@/common/translations/Translation";

import type { Credentials } from "../../dev/seed/apiClient";

export type AppText = Translation<typeof english>;

/** Returns the source of a pattern in which each `{{placeholder}}` is a wildcard. */
function toPatternSource(template: string): string {
  return template
    .split(/\{\{.+?\}\}/)
    .map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&"))
    .join(".+");
}

/** Operates the app by the strings of `text`, so in any of its languages. */
export class AppDriver {
  readonly page: Page;
  private readonly text: AppText;

  constructor(page: Page, text: AppText) {
    this.page = page;
    this.text = text;
  }

  /** Of controls with the same name, the last is the one in the open dialog. */
  getControl(role: Parameters<Page["getByRole"]>[0], label: string): Locator {
    const name = new RegExp(`^${toPatternSource(label)}$`);
    return this.page.getByRole(role, { name }).last();
  }

  getText(template: string): Locator {
    return this.page
      .getByText(new RegExp(toPatternSource(template)))
      .filter({ visible: true })
      .first();
  }

  async pressButton(label: string): Promise<void> {
    await this.getControl("button", label).click();
  }

  /** Presses the first button whose name contains `label`. */
  async pressRow(label: string): Promise<void> {
    const name = new RegExp(toPatternSource(label));
    await this.page.getByRole("button", { name }).first().click();
  }

  async pressMenuItem(label: string): Promise<void> {
    await this.page.getByRole("menuitem", { name: label }).click();
  }

  async chooseOption(label: string): Promise<void> {
    await this.getControl("radio", label).click();
  }

  async fillField(label: string, value: string): Promise<void> {
    await this.getControl("textbox", label).fill(value);
  }

  async openTab(name: keyof AppText["common"]["tabs"]): Promise<void> {
    await this.page
      .getByRole("tab", { name: this.text.common.tabs[name] })
      .click();
  }

  async closeDialog(): Promise<void> {
    await this.pressButton(this.text.common.close);
  }

  async goBack(): Promise<void> {
    await this.pressButton(this.text.common.back);
  }

  async submitSignIn({ email, password }: Credentials): Promise<void> {
    const { form, signIn } = this.text.auth;
    await this.fillField(form.email, email);
    await this.page.getByLabel(form.password, { exact: true }).fill(password);
    await this.pressButton(signIn.submit);
  }

  /** Signs in and waits for the first sync. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignIn(credentials);
    const [prefix = ""] = this.text.sync.lastSync.at.split(" {{");
    await expect(this.getText(prefix)).toBeVisible();
  }

  /** Opens the question list's search and chooses the match of `searchText`. */
  async openQuestion(searchText: string): Promise<void> {
    const { search, closeSearch } = this.text.questions.jumpList;
    await this.pressButton(search);
    await this.fillField(search, searchText);
    await this.pressRow(searchText);
    await this.pressButton(closeSearch);
  }
}
