import { defineConfig } from "@playwright/test";

import type { ContractOptions } from "./e2e/contract/backends";
import { findChromium } from "./e2e/support/findChromium";

export default defineConfig<ContractOptions>({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // Chromium preloads these address bar pages for every window, which takes
      // as long as loading the app.
      args: ["--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup"],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/Copenhagen",
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "product", testIgnore: ["contract/*", "serverLog.spec.ts"] },
    { name: "contract: server", testDir: "e2e/contract" },
    {
      name: "contract: stand-in",
      testDir: "e2e/contract",
      use: { backendName: "stand-in" },
    },
    {
      name: "log",
      testMatch: "serverLog.spec.ts",
      dependencies: ["product", "contract: server"],
    },
  ],
});
