import * as danish from "../../../apps/app/lib/i18n/da";
import * as english from "../../../apps/app/lib/i18n/en";
import { resolveLanguage } from "../../../apps/app/lib/i18n/languages";
import { da as danishPortal } from "../../../apps/server/src/portal/text/da";
import { en as englishPortal } from "../../../apps/server/src/portal/text/en";
import type {} from "../../../dev/services/browser/createBrowserServices";
import { test as e2eTest } from "../../support/test";
import { AppDriver, type Translations } from "./AppDriver";
import { type Capture, createCapture } from "./capture";
import { emulateSafeArea, installTimerGate } from "./rendering";

interface Fixtures {
  text: Translations;
  portalText: typeof englishPortal;
  app: AppDriver;
  /** Names its pictures after the test's title. */
  capture: Capture;
}

export const test = e2eTest.extend<Fixtures>({
  context: async ({ context }, provide) => {
    await installTimerGate(context);
    await provide(context);
  },
  text: ({ locale }, provide) => provide(locale === "da-DK" ? danish : english),
  portalText: ({ locale }, provide) =>
    provide(locale === "da-DK" ? danishPortal : englishPortal),
  app: async ({ page, text }, provide) => {
    await emulateSafeArea(page);
    await provide(new AppDriver(page, text));
  },
  capture: async ({ locale }, provide, { title }) =>
    provide(await createCapture(title, resolveLanguage(locale ?? null))),
});
