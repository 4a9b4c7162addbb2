import type { Locator, Page } from "@playwright/test";

import type * as english from "../../../apps/app/lib/i18n/en";
import { enterPin, selectLogin } from "../../support/signIn";

export type Translations = typeof english;
type Role = Parameters<Page["getByRole"]>[0];

/** A narrow window adds these to long words. */
const OPTIONAL_LINE_BREAK_HINT = "[\\u00ad\\u200b]?";

function escapeCharacter(character: string): string {
  return character.replace(/[.*+?^${}()|[\]\\]/, "\\$&");
}

/** Converts a translation to a pattern in which `{{name}}` matches any text. */
function toPattern(translation: string): string {
  return translation
    .split(/\{\{.*?\}\}/)
    .map((part) =>
      [...part].map(escapeCharacter).join(OPTIONAL_LINE_BREAK_HINT),
    )
    .join(".+");
}

/** Operates the app through its translations, so in either language. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly text: Translations,
  ) {}

  findText(translation: string): Locator {
    const pattern = new RegExp(toPattern(translation));
    return this.page.getByText(pattern).filter({ visible: true }).last();
  }

  /** A control's name is `label`, optionally followed by ", details". */
  findControl(label: string, role: Role = "button"): Locator {
    const name = new RegExp(`^${toPattern(label)}(,|$)`);
    return this.page.getByRole(role, { name }).last();
  }

  findRow(subject: string): Locator {
    return this.page.getByRole("button", { name: subject }).last();
  }

  findSkeleton(): Locator {
    return this.findControl(this.text.common.loading, "progressbar");
  }

  findDialog(): Locator {
    return this.page.getByRole("dialog").last();
  }

  press(label: string, role?: Role): Promise<void> {
    return this.findControl(label, role).click();
  }

  fill(label: string, value: string): Promise<void> {
    return this.findControl(label, "textbox").fill(value);
  }

  openTab(tab: keyof Translations["navigation"]["tab"]): Promise<void> {
    return this.press(this.text.navigation.tab[tab], "tab");
  }

  async openFolder(name: string): Promise<void> {
    await this.openTab("folders");
    await this.press(name);
  }

  async search(query: string): Promise<void> {
    await this.openTab("search");
    await this.findControl(this.text.search.label, "searchbox").fill(query);
  }

  /** `subject` must match one letter. Search results need no scrolling. */
  async openMessage(subject: string): Promise<void> {
    await this.search(subject);
    await this.findText(this.text.search.resultCount_one).waitFor();
    await this.findRow(subject).click();
  }

  goBack(): Promise<void> {
    return this.press(this.text.common.back);
  }

  /** Presses the backdrop, above the top edge of any sheet. */
  dismissOverlay(): Promise<void> {
    return this.page.mouse.click(8, 8);
  }

  waitUntilHidden(translation: string): Promise<void> {
    return this.findText(translation).waitFor({ state: "hidden" });
  }

  async openEidPage(): Promise<Page> {
    const popup = this.page.context().waitForEvent("page");
    await this.press(this.text.session.signIn);
    return popup;
  }

  /** Signs in with eID and sets the PIN. */
  async authenticate({ login }: { login: string }): Promise<void> {
    const { pin } = this.text.session;
    await this.page.goto("/");
    await selectLogin(await this.openEidPage(), login);
    await enterPin(this.page);
    await this.findText(pin.repeat).waitFor();
    await enterPin(this.page);
  }

  /** The first sign-in on a device, which also offers notifications. */
  async signIn(account: { login: string }): Promise<void> {
    await this.authenticate(account);
    await this.press(this.text.session.notifications.enable);
  }

  async signOut(): Promise<void> {
    const { action } = this.text.settings.signOut;
    await this.openTab("settings");
    await this.press(action);
    await this.findDialog().getByRole("button", { name: action }).click();
    await this.findText(this.text.session.welcome.title).waitFor();
  }
}
